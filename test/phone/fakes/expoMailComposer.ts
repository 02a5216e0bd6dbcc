// Follows expo-mail-composer 57.0.2.
import type { MailComposerOptions } from 'expo-mail-composer';
import { fakePhone } from './fakePhone';

export async function isAvailableAsync() {
  return fakePhone.hasMailApp;
}

export async function composeAsync(options: MailComposerOptions) {
  if (!fakePhone.hasMailApp) throw new Error('Mail services are not available');
  fakePhone.composedEmails.push(options);
  return { status: 'sent' };
}
