import { Directory, File, Paths } from 'expo-file-system';

import type { Picture } from './picture';

/** Where expo-image-picker and expo-image-manipulator write, on both phones. */
const FOLDERS = ['ImagePicker', 'ImageManipulator'];

function remove(entry: File | Directory) {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next sweep tries again, and a scan or a launch should not fail for it.
  }
}

export function discardPicture({ uri }: Picture): void {
  remove(new File(uri));
}

/** Removes every copy, also those that a crash left behind. */
export function sweepPictures(): void {
  for (const name of FOLDERS) remove(new Directory(Paths.cache, name));
}
