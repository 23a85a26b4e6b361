import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './picked-file';

/** Null when the user cancels. Call it straight from a press, or the browser shows no picker. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
