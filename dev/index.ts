import '@expo/metro-runtime';
import { start } from '../src/start';
import { createWebHost } from '../web/host';
import { createDevStudio } from './studio';

const host = createWebHost();
start({ ...host, studio: host.studio ?? createDevStudio() });
