import { router } from 'expo-router';

export const STEPS = ['form', 'photo', 'header', 'design'] as const;
export type Step = (typeof STEPS)[number];

/** The screens of one biodata. They are tabs of one layout, so that they share one sheet page. */
export const EDITOR_TABS = [...STEPS, 'preview', 'proofread'] as const;
export type EditorTab = (typeof EDITOR_TABS)[number];

export function isStep(tab: EditorTab): tab is Step {
  return STEPS.some((step) => step === tab);
}

export function getEditorPath(biodataId: string, tab: EditorTab): string {
  return `/edit/${biodataId}/${tab}`;
}

export function getEnglishCopyPath(biodataId: string): string {
  return `/english/${biodataId}`;
}

/** Opens `path` with only Home beneath it, so that Back does not return to a finished task. */
export function openFromHome(path: string): void {
  router.dismissTo('/');
  router.push(path);
}
