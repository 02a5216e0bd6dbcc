import { router } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { COMMON } from '../../i18n/messages/common';
import { EDITOR, STEP_NAMES } from '../../i18n/messages/editor';
import { PREVIEW } from '../../i18n/messages/preview';
import { IconAction } from '../../ui/IconAction';
import { FileTextIcon, HouseIcon, PencilIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { useTranslate } from '../../ui/translation';
import { isStep, STEPS, type EditorTab } from '../shared/paths';
import { useOpenTab } from '../shared/useOpenTab';
import { SaveStatus } from './SaveStatus';
import { StepTabs } from './StepTabs';

function StepActions(): ReactElement {
  const translate = useTranslate();
  const openTab = useOpenTab();
  return (
    <IconAction
      testID="preview"
      icon={FileTextIcon}
      label={translate(COMMON.preview)}
      color="onAppBar"
      onPress={() => openTab('preview')}
    />
  );
}

function PreviewActions(): ReactElement {
  const translate = useTranslate();
  const openTab = useOpenTab();
  return (
    <>
      <IconAction
        testID="edit"
        icon={PencilIcon}
        label={translate(COMMON.edit)}
        color="onAppBar"
        onPress={() => openTab('form')}
      />
      <IconAction
        testID="home"
        icon={HouseIcon}
        label={translate(PREVIEW.home)}
        color="onAppBar"
        onPress={() => router.dismissTo('/')}
      />
    </>
  );
}

/** The app bar of `tab` above `children`. */
export function EditorScreen({ tab, children }: { tab: EditorTab; children: ReactNode }): ReactElement {
  const translate = useTranslate();

  // A tab that was left stays mounted, and its input would keep the keyboard open.
  useEffect(() => Keyboard.dismiss(), [tab]);

  if (!isStep(tab)) {
    return (
      <Screen title={translate(PREVIEW.title)} actions={<PreviewActions />}>
        {children}
      </Screen>
    );
  }
  const title = translate(EDITOR.stepTitle, {
    number: STEPS.indexOf(tab) + 1,
    count: STEPS.length,
    name: translate(STEP_NAMES[tab]),
  });
  return (
    <Screen
      title={title}
      status={<SaveStatus />}
      actions={<StepActions />}
      tabs={<StepTabs currentStep={tab} />}
    >
      {children}
    </Screen>
  );
}
