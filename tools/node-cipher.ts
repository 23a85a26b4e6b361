import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { Cipher } from '@/device/cipher';

const TAG_BYTES = 16;

/** Backups' cryptography in Node, for tools and tests. */
export const nodeCipher: Cipher = {
  sha256: async (text) => createHash('sha256').update(text).digest('hex'),

  newKey: async () => randomBytes(16).toString('hex'),

  async seal(text, key) {
    const iv = randomBytes(12);
    const aes = createCipheriv('aes-128-gcm', Buffer.from(key, 'hex'), iv);
    const ciphertext = Buffer.concat([aes.update(text), aes.final(), aes.getAuthTag()]);
    return { iv: iv.toString('base64'), ciphertext: ciphertext.toString('base64') };
  },

  async open({ iv, ciphertext }, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const aes = createDecipheriv('aes-128-gcm', Buffer.from(key, 'hex'), Buffer.from(iv, 'base64'));
    aes.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([aes.update(bytes.subarray(0, -TAG_BYTES)), aes.final()]).toString();
  },
};
