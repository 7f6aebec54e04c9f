import type { ImagePickerAsset } from 'expo-image-picker';

/** A phone's browser offers its camera in the file chooser. */
export const HAS_CAMERA = false;

export const asFilePart = ({ file }: ImagePickerAsset): Blob => file as Blob;

/** A browser keeps no copy of a picked file. */
export const forgetPictures = async (): Promise<void> => undefined;
