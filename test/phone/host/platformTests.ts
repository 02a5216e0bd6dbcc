import { describe } from '@jest/globals';
import { Platform } from 'react-native';

/** Defines tests under one of the two presets only. */
export function describeOn(platform: 'android' | 'ios', name: string, defineTests: () => void): void {
  if (Platform.OS === platform) describe(name, defineTests);
}
