import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { COMMON, ERRORS } from '../../i18n/messages/common';
import { flushEdits } from '../../store/saving';
import { Button } from '../../ui/Button';
import { Block, BottomBar, Screen, ScrollColumn } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTranslate } from '../../ui/translation';
import { AppMark } from '../shared/AppMark';
import { useAppDispatch, useHost } from '../shared/appContext';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const translate = useTranslate();
  const dispatch = useAppDispatch();
  const { monitor } = useHost();

  useEffect(() => {
    monitor.reportError(error);
    void dispatch(flushEdits());
  }, [dispatch, error, monitor]);

  async function restartAtHome(): Promise<void> {
    await retry();
    router.dismissTo('/');
  }

  return (
    <Screen title={translate(ERRORS.crashTitle)} leading={<AppMark />}>
      <ScrollColumn>
        <Block>
          <Text>{translate(ERRORS.crashBody)}</Text>
        </Block>
      </ScrollColumn>
      <BottomBar>
        <Button testID="crash-retry" label={translate(COMMON.retry)} onPress={restartAtHome} />
      </BottomBar>
    </Screen>
  );
}
