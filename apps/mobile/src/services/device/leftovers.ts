import { Paths, type File } from 'expo-file-system';

/** Android's receiving app may still be reading a file when the share sheet closes. */
const KEEP_FILE_MS = 5 * 60_000;
/** Our shared files, and the folders where Expo's modules copy a report. */
const PERSONAL = /\.(pdf|zip)$|^(DocumentPicker|ImagePicker|ImageManipulator|Camera|Print)$/;

export function removeSoon(file: File): void {
  setTimeout(() => file.exists && file.delete(), KEEP_FILE_MS);
}

export function removeLeftovers(): void {
  for (const entry of Paths.cache.list()) if (PERSONAL.test(entry.name)) entry.delete();
}
