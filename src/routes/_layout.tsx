export { CrashScreen as ErrorBoundary } from '../screens/app/CrashScreen';
export { RootLayout as default } from '../screens/app/RootLayout';

/** After a reload on any screen, Back leads to Home. */
export const unstable_settings = { anchor: 'index' };
