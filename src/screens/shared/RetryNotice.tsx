import type { ReactElement } from 'react';
import { COMMON } from '../../i18n/messages/common';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useTranslate } from '../../ui/translation';

export function RetryNotice({ message, onRetry }: { message: string; onRetry(): void }): ReactElement {
  const translate = useTranslate();
  return (
    <Notice testID="failure" tone="error" message={message}>
      <Button testID="retry" mode="text" label={translate(COMMON.retry)} onPress={onRetry} />
    </Notice>
  );
}
