/** AES-GCM output, each part in base64. */
export interface Sealed {
  iv: string;
  /** It ends in the 16-byte tag. */
  ciphertext: string;
}

/** Keys and hashes are lower-case hex. */
export interface Cipher {
  sha256(text: string): Promise<string>;
  /** 128 random bits. */
  newKey(): Promise<string>;
  seal(text: string, key: string): Promise<Sealed>;
  /** Rejects when the key does not fit. */
  open(sealed: Sealed, key: string): Promise<string>;
}
