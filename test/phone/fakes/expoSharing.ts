// Follows expo-sharing 57.0.27: sending and cancelling both resolve.
import { Platform } from 'react-native';
import { fakePhone } from './fakePhone';
import { createCodedError } from './nativeResults';

let isSheetOpen = false;

export async function shareAsync(uri: string, options: { mimeType?: string; UTI?: string }) {
  if (isSheetOpen && Platform.OS === 'android')
    throw createCodedError('ERR_SHARING_IN_PROGRESS', 'Another share request is being processed now.');
  if (!uri.startsWith('file://'))
    throw createCodedError('ERR_SHARING_INVALID_ARGS', 'Only local file URLs are supported');
  fakePhone.sharedFiles.push({ ...fakePhone.readNamedFile(uri), ...options });
  isSheetOpen = true;
  await fakePhone.shareSheetDismissal;
  isSheetOpen = false;
}
