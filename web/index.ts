import { start } from '../src/start';
import { createWebHost } from './host';

start(createWebHost());

// After `load`, so that precaching does not compete with the first screen for bandwidth.
window.addEventListener('load', () => void navigator.serviceWorker.register('/sw.js'));
