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

/** The nonce's 12 bytes in base64. */
const IV_CHARACTERS = 16;
const TAG_BYTES = 16;

const keyOf = (hex: string) => AESEncryptionKey.import(hex, 'hex');

/** CryptoKit on iOS, javax.crypto on Android and Web Crypto in a browser. */
export const deviceCipher: Cipher = {
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  newKey: async () => (await AESEncryptionKey.generate(AESKeySize.AES128)).encoded('hex'),

  async seal(text, key) {
    const sealed = await aesEncryptAsync(new TextEncoder().encode(text), await keyOf(key));
    // On a phone `ciphertext()` ignores the encoding that its types offer, and gives bytes.
    const combined = await sealed.combined('base64');
    return { iv: combined.slice(0, IV_CHARACTERS), ciphertext: combined.slice(IV_CHARACTERS) };
  },

  async open({ iv, ciphertext }, key) {
    const sealed = AESSealedData.fromParts(iv, ciphertext, TAG_BYTES);
    const bytes = await aesDecryptAsync(sealed, await keyOf(key));
    // Android hands over its whole output buffer, which may be longer than the text.
    return new TextDecoder().decode(bytes.subarray(0, sealed.combinedSize - sealed.ivSize - TAG_BYTES));
  },
};
