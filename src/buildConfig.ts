import appConfig from '../app.json';

/** Values fixed at build time. An empty variable counts as unset. */
export const buildConfig = {
  appVersion: appConfig.expo.version,
  studioUrl: process.env.EXPO_PUBLIC_STUDIO_URL || undefined,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN || undefined,
  feedbackEmail: process.env.EXPO_PUBLIC_FEEDBACK_EMAIL || undefined,
};
