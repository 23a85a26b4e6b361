// These ship as ES modules only. Node loads the real ones itself, past jest's transform.
const mockLoad = (name) => process.getBuiltinModule('module').createRequire(__filename)(name);
jest.mock('@exodus/bytes/encoding-lite.js', () => mockLoad('@exodus/bytes/encoding-lite.js'));
jest.mock('saxen', () => mockLoad('saxen'));
