export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The Uniform Type Identifier, by which iOS chooses the apps to offer. */
  uti: string;
  contents: string | Uint8Array<ArrayBuffer>;
}
