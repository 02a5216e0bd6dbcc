import { start } from '../src/start';
import { createPhoneHost } from './host';

start(createPhoneHost());
