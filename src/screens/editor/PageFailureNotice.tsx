import type { ReactElement } from 'react';
import { exceedsPreviewLimit } from '../../biodata/document';
import { MAX_PREVIEW_TEXT_LENGTH } from '../../biodata/limits';
import { EDITOR } from '../../i18n/messages/editor';
import { Notice } from '../../ui/Notice';
import { useTranslate } from '../../ui/translation';
import { RetryNotice } from '../shared/RetryNotice';
import { useEditor } from './editorContext';

export function PageFailureNotice({ onRetry }: { onRetry(): void }): ReactElement {
  const translate = useTranslate();
  const { biodataDocument } = useEditor();
  if (exceedsPreviewLimit(biodataDocument)) {
    return (
      <Notice tone="error" message={translate(EDITOR.textTooLong, { limit: MAX_PREVIEW_TEXT_LENGTH })} />
    );
  }
  return <RetryNotice message={translate(EDITOR.pageFailed)} onRetry={onRetry} />;
}
