import { createRemoteServices } from '../src/createRemoteServices';
import type { Host } from '../src/host';
import { device } from './device';
import { files } from './files';
import { imagePicker } from './imagePicker';
import { journal } from './journal';
import { photos } from './photos';
import { printer } from './printer';
import { records } from './records';
import { SheetFrame } from './SheetFrame';

export function createPhoneHost(): Host {
  return {
    records,
    journal,
    photos,
    imagePicker,
    files,
    printer,
    SheetFrame,
    device,
    ...createRemoteServices(() => import('./sentry')),
  };
}
