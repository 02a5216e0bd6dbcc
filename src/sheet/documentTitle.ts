import type { SheetContent } from './content';

export type DocumentInfo = Pick<SheetContent, 'language' | 'name' | 'title'>;

export function getDocumentTitle({ name, title }: DocumentInfo): string {
  return [name, title].filter(Boolean).join(' – ');
}
