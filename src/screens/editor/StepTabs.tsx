import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STEP_NAMES } from '../../i18n/messages/editor';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useTranslate } from '../../ui/translation';
import { STEPS, type Step } from '../shared/paths';
import { useOpenTab } from '../shared/useOpenTab';

export function StepTabs({ currentStep }: { currentStep: Step }): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const openTab = useOpenTab();
  return (
    <View role="tablist" style={styles.strip}>
      {STEPS.map((step) => {
        const isCurrent = step === currentStep;
        return (
          <Touchable
            key={step}
            testID={`tab-${step}`}
            role="tab"
            aria-selected={isCurrent}
            onPress={() => openTab(step)}
            style={[styles.tab, isCurrent && { borderColor: colors.gold }]}
          >
            <Text
              variant="compact"
              color={isCurrent ? 'gold' : 'onAppBar'}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {translate(STEP_NAMES[step])}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    flexGrow: 1,
    maxWidth: 115,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
});
