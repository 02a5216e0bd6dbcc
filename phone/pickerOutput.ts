import { Directory, File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import ImageCropPicker from 'react-native-image-crop-picker';
import { PHOTO_JPEG_QUALITY } from '../src/biodata/limits';
import type { JpegImage } from '../src/host';
import { deleteIfExists } from './fileSystem';

const EXTERNAL_APP_DIRECTORY_PATTERN = /^.*\/Android\/data\/[^/]+(?=\/files\/Pictures\/)/;
/** The picker's resized files, and its copies of originals, which still have their GPS tags. */
const EXTERNAL_PICKER_DIRECTORIES = ['files/Pictures', 'cache/temp'];

/** The manipulator applies the EXIF orientation and writes from pixels, so no metadata remains. */
async function encodeJpeg(uri: string): Promise<JpegImage> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY })
    .finally(() => image.release());
  const file = new File(result.uri);
  const bytes = await file.bytes().finally(() => file.delete());
  return { bytes, width: result.width, height: result.height };
}

async function deletePickerFiles(outputUri: string): Promise<void> {
  // On Android, `clean` does not cover the app's external directory.
  const externalAppUri = EXTERNAL_APP_DIRECTORY_PATTERN.exec(outputUri)?.[0];
  if (externalAppUri)
    for (const path of EXTERNAL_PICKER_DIRECTORIES) deleteIfExists(new Directory(externalAppUri, path));
  await ImageCropPicker.clean();
}

/** Re-encodes the file that image-crop-picker returned, and deletes every file that it made. */
export async function consumePickerOutput(path: string): Promise<JpegImage> {
  // `path` is a URI on Android and an absolute path on iOS.
  const uri = path.startsWith('/') ? `file://${path}` : path;
  try {
    return await encodeJpeg(uri);
  } finally {
    await deletePickerFiles(uri);
  }
}
