import type { ReactElement } from 'react';
import { exceedsPreviewLimit, type BiodataDocument } from '../../biodata/document';
import { MAX_PREVIEW_TEXT_LENGTH } from '../../biodata/limits';
import { EDITOR } from '../../i18n/messages/editor';
import { Notice } from '../../ui/Notice';
import { useTranslate } from '../../ui/translation';
import { RetryNotice } from './RetryNotice';

export function PageFailureNotice({
  biodataDocument,
  onRetry,
}: {
  biodataDocument: BiodataDocument;
  onRetry(): void;
}): ReactElement {
  const translate = useTranslate();
  if (exceedsPreviewLimit(biodataDocument)) {
    return (
      <Notice tone="error" message={translate(EDITOR.textTooLong, { limit: MAX_PREVIEW_TEXT_LENGTH })} />
    );
  }
  return <RetryNotice message={translate(EDITOR.pageFailed)} onRetry={onRetry} />;
}
