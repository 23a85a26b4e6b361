import { Directory, File, Paths } from 'expo-file-system';

import type { BillTextReader } from '@/device/bill-text/bill-text-reader';
import { pageFromText } from '@/domain/bill-reading/page';

let count = 0;

/** A fixture picture is a file that holds its size and the text that it shows. */
export function writePicture(folderName, picture) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  const file = new File(folder, `${++count}.jpg`);
  file.write(JSON.stringify(picture));
  return { uri: file.uri, width: picture.width, height: picture.height };
}

export const readPicture = (uri) => JSON.parse(new File(uri).textSync());

/** Returns a picture's stored text, and nothing for one that lies on its side. */
export const fixtureReader: BillTextReader = {
  async read({ uri }) {
    const { text, degrees = 0 } = readPicture(uri);
    return pageFromText(degrees % 360 === 0 ? text : '');
  },
};
