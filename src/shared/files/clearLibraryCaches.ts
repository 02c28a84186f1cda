import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** Where the pickers and thumbnailers leave copies when the app is killed in mid-use. */
const LIBRARY_FOLDERS = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'VideoThumbnails',
];
/** iOS's own first copy of a picked file or a filmed video. The libraries copy it and leave it. */
const SYSTEM_COPY = /-Inbox$|^capture|\.mov$/i;

export function clearLibraryCaches(folders = LIBRARY_FOLDERS): void {
  for (const name of folders) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

export function clearSystemCopies(): void {
  if (Platform.OS !== 'ios') return;
  const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporary.exists) return;
  for (const entry of temporary.list())
    if (SYSTEM_COPY.test(entry.name)) entry.delete();
}
