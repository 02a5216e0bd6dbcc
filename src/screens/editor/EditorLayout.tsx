import { router, useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../../i18n/messages/common';
import { EDITOR, STEP_NAMES } from '../../i18n/messages/editor';
import { IconAction } from '../../ui/IconAction';
import { FileTextIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { useColors } from '../../ui/theme';
import { useTranslate } from '../../ui/translation';
import { BiodataScope, useBiodataId } from '../shared/BiodataScope';
import { getPreviewPath, getStepPath, STEPS, type Step } from '../shared/paths';
import { SIDE_PANEL_STYLE, useIsWide } from '../shared/useIsWide';
import { LivePage } from './LivePage';
import { NextBar } from './NextBar';
import { SaveStatus } from './SaveStatus';
import { StepTabs } from './StepTabs';

function EditorFrame({ step, children }: { step: Step; children: ReactNode }): ReactElement {
  const translate = useTranslate();
  const id = useBiodataId();
  const isWide = useIsWide();
  const isFocused = useIsFocused();

  // The gallery draws its first thumbnails while the family looks at the step before it.
  useEffect(() => {
    if (step === 'header') router.prefetch(getStepPath(id, 'design'));
  }, [id, step]);

  const openStep = (target: Step): void => router.navigate(getStepPath(id, target));
  const openPreview = (): void => router.navigate(getPreviewPath(id));

  return (
    <Screen
      title={translate(EDITOR.stepTitle, {
        number: STEPS.indexOf(step) + 1,
        count: STEPS.length,
        name: translate(STEP_NAMES[step]),
      })}
      status={<SaveStatus />}
      actions={
        <IconAction
          testID="preview"
          icon={FileTextIcon}
          label={translate(COMMON.preview)}
          color="onAppBar"
          onPress={openPreview}
        />
      }
      tabs={<StepTabs currentStep={step} onSelect={openStep} />}
    >
      <View style={styles.panes}>
        <View style={isWide ? SIDE_PANEL_STYLE : styles.fill}>
          {children}
          <NextBar step={step} onOpenStep={openStep} onFinish={openPreview} />
        </View>
        {isWide && isFocused && <LivePage />}
      </View>
    </Screen>
  );
}

/** In a browser, a step that was left would otherwise stay in the tab order. */
function StepScene({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.fill, !useIsFocused() && { visibility: 'hidden' }]}>{children}</View>;
}

/** The four steps as tabs. The system's Back returns through the steps that were visited. */
export function EditorLayout(): ReactElement {
  const backgroundColor = useColors().background;
  return (
    <BiodataScope>
      <Tabs
        backBehavior="history"
        tabBar={() => null}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
        screenLayout={({ children }) => <StepScene>{children}</StepScene>}
        layout={({ state, children }) => (
          <EditorFrame step={STEPS[state.index] ?? 'form'}>{children}</EditorFrame>
        )}
      >
        {STEPS.map((step) => (
          <Tabs.Screen key={step} name={step} />
        ))}
      </Tabs>
    </BiodataScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
});
