import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import type { Draft } from '../../biodata/drafts';
import type { FieldContent } from '../../biodata/model';
import type { FieldInputProps } from './inputProps';

/**
 * Returns the three inputs' text and its setter. The text stays as typed (`०९`, not `9`) for as long as
 * it still means the field's content; after any other change it is `storedDraft`.
 */
export function useDraft(
  { field, onChange }: FieldInputProps,
  storedDraft: Draft,
  parseDraft: (draft: Draft) => FieldContent,
): [Draft, (draft: Draft) => void] {
  const [typedDraft, setTypedDraft] = useState(storedDraft);
  const typedContent = parseDraft(typedDraft);
  const isCurrent = typedContent.value === field.value && isEqual(typedContent.draft, field.draft);

  function setDraft(draft: Draft): void {
    setTypedDraft(draft);
    onChange(parseDraft(draft));
  }

  return [isCurrent ? typedDraft : storedDraft, setDraft];
}
