import { createContext, useCallback, useContext } from 'react';
import type { BiodataDocument } from '../../biodata/document';
import type { SheetContent } from '../../sheet/content';
import type { Sheet, SheetInput } from '../../sheet/sheet';
import { useBiodata } from '../shared/BiodataScope';
import type { EditorTab } from '../shared/paths';

/** What the tabs of one biodata share. */
interface Editor {
  tab: EditorTab;
  sheet: Sheet;
  biodataDocument: BiodataDocument;
  /** Resolves to `biodataDocument` with its pictures. Its identity changes only when the document's does. */
  loadContent(): Promise<SheetContent>;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}

/** Returns a function that resolves to the content in the biodata's own design. */
export function useInputLoader(): () => Promise<SheetInput> {
  const { loadContent } = useEditor();
  const designId = useBiodata((biodata) => biodata.designId);
  return useCallback(async () => ({ content: await loadContent(), designId }), [designId, loadContent]);
}
