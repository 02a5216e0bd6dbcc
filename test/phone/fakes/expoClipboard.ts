import { fakePhone } from './fakePhone';

export async function getStringAsync() {
  return fakePhone.clipboard;
}

export async function setStringAsync(text: string) {
  fakePhone.clipboard = text;
  return true;
}
