// Follows expo-media-library 57.0.6.
import { Platform } from 'react-native';
import { fakePhone } from './fakePhone';
import { createCodedError } from './nativeResults';

const ANDROID_11_API_LEVEL = 30;

export async function requestPermissionsAsync(writeOnly = false) {
  // The Android manifest has no read permission to grant.
  if (Platform.OS === 'android' && !writeOnly) return { granted: false };
  return { granted: fakePhone.requestPermission() };
}

export const Asset = {
  async create(uri: string) {
    const needsPermission = Platform.OS === 'ios' || fakePhone.androidApiLevel < ANDROID_11_API_LEVEL;
    const hasPermission = fakePhone.permissionRequestCount > 0 && fakePhone.permissionAnswer === 'grant';
    if (needsPermission && !hasPermission)
      throw createCodedError('ERR_PERMISSION', 'Missing write permission');
    fakePhone.galleryFiles.push(fakePhone.readNamedFile(uri));
  },
};
