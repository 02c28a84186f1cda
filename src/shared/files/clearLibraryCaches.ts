import { Directory, Paths } from 'expo-file-system';

/** Where the pickers and thumbnailers leave copies when the app is killed in mid-use. */
const LIBRARY_FOLDERS = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'VideoThumbnails',
];

export function clearLibraryCaches(folders = LIBRARY_FOLDERS): void {
  for (const name of folders) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
