// A setup file of the android and ios Jest projects: replaces each native library with its fake.
import { beforeEach, jest } from '@jest/globals';
import { AppState, Linking, Platform, Share } from 'react-native';
import { fakePhone } from './fakePhone';

jest.mock('@react-native-async-storage/async-storage', () => jest.requireActual('./asyncStorage'));
jest.mock('expo-clipboard', () => jest.requireActual('./expoClipboard'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./expoFileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./expoImageManipulator'));
jest.mock('expo-mail-composer', () => jest.requireActual('./expoMailComposer'));
jest.mock('expo-media-library', () => jest.requireActual('./expoMediaLibrary'));
jest.mock('expo-network', () => jest.requireActual('./expoNetwork'));
jest.mock('expo-print', () => jest.requireActual('./expoPrint'));
jest.mock('expo-sharing', () => jest.requireActual('./expoSharing'));
jest.mock('react-native-image-crop-picker', () => jest.requireActual('./imageCropPicker'));
jest.mock('react-native-localize', () => jest.requireActual('./localize'));
jest.mock('react-native-webview', () => jest.requireActual('./webView'));

if (Platform.OS === 'android')
  Object.defineProperty(Platform, 'Version', { get: () => fakePhone.androidApiLevel });

beforeEach(() => {
  fakePhone.reset();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((type, listener) => fakePhone.addListener(`appState.${type}`, listener));
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
    fakePhone.settingsOpenCount += 1;
  });
  jest.spyOn(Share, 'share').mockImplementation(async ({ message = '' }) => {
    fakePhone.sharedTexts.push(message);
    return { action: 'sharedAction' };
  });
});
