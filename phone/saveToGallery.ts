import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { OutputFile, SaveResult } from '../src/host';
import { deleteIfExists } from './fileSystem';
import { writeTemporaryFile } from './temporaryFiles';

const ANDROID_11_API_LEVEL = 30;

async function requestWriteAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

export async function saveToGallery(jpegs: readonly OutputFile[]): Promise<SaveResult> {
  if (!(await requestWriteAccess())) return { kind: 'unavailable' };
  for (const { name, bytes } of jpegs) {
    const file = writeTemporaryFile('gallery', name, bytes);
    await Asset.create(file.uri).finally(() => deleteIfExists(file));
  }
  return { kind: 'saved', location: 'gallery' };
}
