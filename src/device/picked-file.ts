/** A file that the user chose. Nothing of it has been read yet. */
export interface PickedFile {
  name: string;
  /** In bytes. */
  size: number;
  read(): Promise<Uint8Array<ArrayBuffer>>;
  /** Removes any copy that choosing it made, never the user's own file. Call it in every case. */
  discard(): void;
}
