import type { OutgoingFile } from '../outgoing-file';

/** Stored rows as they are, where there is no database file to hand over. */
export const rowsFile = (rows: object): OutgoingFile => ({
  name: 'safe-spending-data.json',
  mimeType: 'application/json',
  uti: 'public.json',
  contents: JSON.stringify(rows),
});
