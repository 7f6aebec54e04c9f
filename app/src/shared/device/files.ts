import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// The app that receives a file may read it late, so it stays here until the user signs out.
const handedOut = (): Directory => new Directory(Paths.cache, 'handed-out');

/** Offers a text file through the share sheet, where it can be saved or sent. */
export async function saveFile(name: string, text: string, mimeType: string): Promise<void> {
  const folder = handedOut();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function forgetSavedFiles(): Promise<void> {
  const folder = handedOut();
  if (folder.exists) folder.delete();
}
