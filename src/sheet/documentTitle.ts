import type { SheetContent } from './content';

export function getDocumentTitle({ name, title }: Pick<SheetContent, 'name' | 'title'>): string {
  return [name, title].filter(Boolean).join(' – ');
}
