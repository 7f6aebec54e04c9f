import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { ImagePickerAsset } from 'expo-image-picker';

export const HAS_CAMERA = true;

/** A picked picture as a part of a multipart body. React Native reads the file from its uri. */
export const asFilePart = ({ uri, mimeType }: ImagePickerAsset): Blob =>
  ({ uri, name: 'photo.jpg', type: mimeType ?? 'image/jpeg' }) as unknown as Blob;

/** Removes the picker's copies and every photo that was shown. */
export async function forgetPictures(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  const picked = new Directory(Paths.cache, 'ImagePicker');
  if (picked.exists) picked.delete();
}
