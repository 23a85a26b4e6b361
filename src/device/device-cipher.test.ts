import { deviceCipher } from './device-cipher';
import { nodeCipher } from '../../tools/node-cipher';

/** As expo-crypto's Swift and Kotlin behave: `ciphertext()` gives bytes, and decrypting may pad. */
jest.mock('expo-crypto', () => {
  const { Buffer } = jest.requireActual('node:buffer');
  const { nodeCipher: cipher } = jest.requireActual('../../tools/node-cipher');
  const sealed = (iv, ciphertext) => {
    const all = Buffer.concat([iv, ciphertext].map((part) => Buffer.from(part, 'base64')));
    return {
      parts: { iv, ciphertext },
      ivSize: 12,
      combinedSize: all.length,
      iv: async () => iv,
      ciphertext: async () => all.subarray(12),
      combined: async (encoding) => all.toString(encoding),
    };
  };
  return {
    AESEncryptionKey: { import: async (hex) => hex },
    AESSealedData: { fromParts: sealed },
    async aesEncryptAsync(bytes, key) {
      const { iv, ciphertext } = await cipher.seal(bytes, key);
      return sealed(iv, ciphertext);
    },
    aesDecryptAsync: async ({ parts }, key) => Buffer.from((await cipher.open(parts, key)) + '\0'.repeat(16)),
  };
});

test('what a phone seals opens anywhere, and the other way round', async () => {
  const [text, key] = ['{"name":"Café"}', await nodeCipher.newKey()];
  expect(await nodeCipher.open(JSON.parse(JSON.stringify(await deviceCipher.seal(text, key))), key)).toBe(
    text,
  );
  expect(await deviceCipher.open(await nodeCipher.seal(text, key), key)).toBe(text);
});
