import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
} from 'expo-crypto';

import type { Cipher } from './cipher';

const keyOf = (hex: string) => AESEncryptionKey.import(hex, 'hex');

/** CryptoKit on iOS, javax.crypto on Android and Web Crypto in a browser. */
export const deviceCipher: Cipher = {
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  newKey: async () => (await AESEncryptionKey.generate(AESKeySize.AES128)).encoded('hex'),

  async seal(text, key) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await keyOf(key));
    return {
      iv: await sealed.iv('base64'),
      ciphertext: await sealed.ciphertext({ includeTag: true, encoding: 'base64' }),
    };
  },

  async open({ iv, ciphertext }, key) {
    const bytes = await aesDecryptAsync(AESSealedData.fromParts(iv, ciphertext, 16), await keyOf(key));
    return new TextDecoder().decode(bytes);
  },
};
