import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircleAlertIcon, InfoIcon } from './icons';
import { Text } from './Text';
import { GUTTER, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: {
    ToneIcon: InfoIcon,
    role: 'status',
    background: 'primaryContainer',
    foreground: 'onPrimaryContainer',
  },
  error: {
    ToneIcon: CircleAlertIcon,
    role: 'alert',
    background: 'errorContainer',
    foreground: 'onErrorContainer',
  },
} as const;

export type Tone = keyof typeof TONES;

interface Props {
  message: string;
  tone?: Tone;
  testID?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A message that stays on screen and is announced to screen readers. */
export function Notice({ message, tone = 'info', testID, children }: Props): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  const { ToneIcon, role, background, foreground } = TONES[tone];
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.message}>
        <ToneIcon color={colors[foreground]} size={22} />
        <Text role={role} variant="hint" color={foreground} selectable style={styles.text}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER },
  message: { flexDirection: 'row', gap: 10, paddingTop: 10 },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', minHeight: 10 },
});
