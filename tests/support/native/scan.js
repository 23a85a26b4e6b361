// The camera, the library, the picture editor and the recognizer. Like the real ones, they leave files in the cache.

jest.mock('expo-image-picker', () => {
  const permission = async () => ({ status: 'granted', granted: true, canAskAgain: true });
  const cancelled = async () => ({ canceled: true, assets: null });
  return {
    CameraType: { back: 'back' },
    PermissionStatus: { DENIED: 'denied' },
    getCameraPermissionsAsync: jest.fn(permission),
    requestCameraPermissionsAsync: jest.fn(permission),
    launchCameraAsync: jest.fn(cancelled),
    launchImageLibraryAsync: jest.fn(cancelled),
  };
});

jest.mock('expo-image-manipulator', () => {
  const { readPicture, writePicture } = require('../fixture-reader');

  function manipulate(uri) {
    const steps = [];
    const queue = (step) => (argument) => {
      steps.push((picture) => ({ ...picture, ...step(picture, argument) }));
      return context;
    };
    const context = {
      resize: queue((_picture, size) => size),
      rotate: queue(({ width, height, degrees = 0 }, by) => ({
        degrees: degrees + by,
        ...(by % 180 !== 0 && { width: height, height: width }),
      })),
      crop: queue((picture, area) => {
        const { originX, originY, width, height } = area;
        if (originX + width > picture.width || originY + height > picture.height)
          throw new Error('The crop rectangle is outside the source image.');
        return { width, height, area };
      }),
      async renderAsync() {
        const picture = steps.reduce((result, step) => step(result), readPicture(uri));
        if (!picture.width) throw new Error('Could not load the image.');
        return { ...picture, saveAsync: async () => writePicture('ImageManipulator', picture), release() {} };
      },
      release() {},
    };
    return context;
  }

  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
});

jest.mock('expo-mlkit-ocr', () => ({
  recognizeText: jest.fn(async (uri) => {
    const page = await require('../fixture-reader').fixtureReader.read({ uri });
    const lines = page.lines.map(({ text, ...boundingBox }) => ({ text, boundingBox, elements: [] }));
    return { blocks: [{ lines }] };
  }),
}));
