import { router } from 'expo-router';

export const STEPS = ['form', 'photo', 'header', 'design'] as const;
export type Step = (typeof STEPS)[number];

export function getStepPath(biodataId: string, step: Step): string {
  return `/edit/${biodataId}/${step}`;
}

export function getPreviewPath(biodataId: string): string {
  return `/preview/${biodataId}`;
}

export function getEnglishCopyPath(biodataId: string): string {
  return `/english/${biodataId}`;
}

/** Opens `path` with only Home beneath it, so that Back does not return to a finished task. */
export function openFromHome(path: string): void {
  router.dismissTo('/');
  router.push(path);
}
