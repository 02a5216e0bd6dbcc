// The script of the test page: the real web host, with no app on top.
import type { Host } from '../../src/host';
import { createWebHost } from '../../web/host';

declare global {
  interface Window {
    host: Host;
  }
}

window.host = createWebHost();
