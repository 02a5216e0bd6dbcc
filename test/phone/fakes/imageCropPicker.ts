// Follows react-native-image-crop-picker 0.52.0, including the files that it leaves behind.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { ANDROID_EXTERNAL_APP_URI, fakePhone, GALLERY_ORIGINAL_URI } from './fakePhone';
import { createCodedError, neverSettle } from './nativeResults';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_PICTURES_URI = `${ANDROID_EXTERNAL_APP_URI}/files/Pictures`;

interface CompressionOptions {
  compressImageMaxWidth?: number;
  compressImageMaxHeight?: number;
  compressImageQuality?: number;
}

interface CropperOptions extends CompressionOptions {
  path: string;
  width: number;
  height: number;
}

function getTemporaryDirectoryUri(): string {
  return `${fakePhone.containerUri}/${Platform.OS === 'ios' ? 'tmp' : 'cache'}/react-native-image-crop-picker`;
}

function writeNewFile(directoryUri: string, bytes: Uint8Array): string {
  const uri = `${directoryUri}/${randomUUID()}.jpg`;
  fakePhone.disk.write(uri, bytes);
  return uri;
}

function requirePermission(): void {
  if (!fakePhone.requestPermission())
    throw createCodedError('E_NO_LIBRARY_PERMISSION', 'User did not grant library permission.');
}

function requireAndroidStoragePermission(): void {
  if (Platform.OS === 'android' && fakePhone.androidApiLevel <= ANDROID_10_API_LEVEL) requirePermission();
}

function createCancelledError(): Error {
  return createCodedError('E_PICKER_CANCELLED', 'User cancelled image selection');
}

/** Returns `null` if the options ask for no change. */
async function compressImage(bytes: Uint8Array, options: CompressionOptions): Promise<Uint8Array | null> {
  const { width, height } = await sharp(Buffer.from(bytes))
    .metadata()
    .catch(() => {
      throw createCodedError('E_NO_IMAGE_DATA_FOUND', 'Invalid image selected');
    });
  const {
    compressImageMaxWidth = width,
    compressImageMaxHeight = height,
    compressImageQuality = 1,
  } = options;
  if (compressImageQuality === 1 && width <= compressImageMaxWidth && height <= compressImageMaxHeight)
    return null;
  return sharp(Buffer.from(bytes))
    .resize(compressImageMaxWidth, compressImageMaxHeight, { fit: 'inside', withoutEnlargement: true })
    .keepExif()
    .jpeg({ quality: compressImageQuality * 100 })
    .toBuffer();
}

async function createIosResult(bytes: Uint8Array, options: CompressionOptions) {
  const uri = writeNewFile(getTemporaryDirectoryUri(), (await compressImage(bytes, options)) ?? bytes);
  return { path: uri.replace('file://', '') };
}

async function createAndroidResult(uri: string, options: CompressionOptions) {
  const compressed = await compressImage(fakePhone.disk.read(uri), options);
  return { path: compressed ? writeNewFile(ANDROID_PICTURES_URI, compressed) : uri };
}

export default {
  async openPicker(options: CompressionOptions) {
    if (Platform.OS === 'ios') requirePermission();
    requireAndroidStoragePermission();
    const answer = fakePhone.picturePickerAnswer;
    if (answer === 'hang') return neverSettle();
    if (answer === 'cancel') throw createCancelledError();

    fakePhone.disk.write(GALLERY_ORIGINAL_URI, answer);
    if (Platform.OS === 'ios') return createIosResult(answer, options);
    if (fakePhone.androidApiLevel < ANDROID_10_API_LEVEL)
      return createAndroidResult(GALLERY_ORIGINAL_URI, options);
    return createAndroidResult(writeNewFile(`${ANDROID_EXTERNAL_APP_URI}/cache/temp`, answer), options);
  },

  /** Crops the centre. `width` and `height` are output pixels. */
  async openCropper(options: CropperOptions) {
    requireAndroidStoragePermission();
    if (fakePhone.cropperAnswer === 'hang') return neverSettle();
    if (fakePhone.cropperAnswer === 'cancel') throw createCancelledError();

    const source = Buffer.from(fakePhone.disk.read(options.path));
    const crop = await sharp(source).resize(options.width, options.height).jpeg({ quality: 100 }).toBuffer();
    if (Platform.OS === 'ios') return createIosResult(crop, options);
    writeNewFile(getTemporaryDirectoryUri(), crop);
    return createAndroidResult(writeNewFile(ANDROID_PICTURES_URI, crop), options);
  },

  async clean() {
    requireAndroidStoragePermission();
    fakePhone.disk.listFiles(getTemporaryDirectoryUri()).forEach((uri) => fakePhone.disk.delete(uri));
  },
};
