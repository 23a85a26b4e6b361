// These ship as ES modules only. Node loads the real ones itself, past jest's transform: under it, the decoder
// would see Node's Buffer, take Expo's TextDecoder for a full one, and fail to load.
const mockLoad = (name) => process.getBuiltinModule('module').createRequire(__filename)(name);
jest.mock('@exodus/bytes/encoding-lite.js', () => mockLoad('@exodus/bytes/encoding-lite.js'));
jest.mock('saxen', () => mockLoad('saxen'));
