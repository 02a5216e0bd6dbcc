import { router } from 'expo-router';
import { useBiodataId } from './BiodataScope';
import { getEditorPath, type EditorTab } from './paths';

export function useOpenTab(): (tab: EditorTab) => void {
  const id = useBiodataId();
  return (tab) => router.navigate(getEditorPath(id, tab));
}
