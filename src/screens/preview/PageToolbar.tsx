import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW } from '../../i18n/messages/preview';
import type { Sheet } from '../../sheet/sheet';
import { Button } from '../../ui/Button';
import { IconAction } from '../../ui/IconAction';
import { FileTextIcon, ListChecksIcon, ZoomInIcon, ZoomOutIcon } from '../../ui/icons';
import { useTranslate } from '../../ui/translation';
import { useHost } from '../shared/appContext';

const ZOOM_STEP = 1.5;

interface Props {
  sheet: Sheet;
  isPageHidden: boolean;
  /** Switches between the page and the proofreading list. Absent where both are shown. */
  onToggle?(): void;
}

export function PageToolbar({ sheet, isPageHidden, onToggle }: Props): ReactElement {
  const translate = useTranslate();
  const { monitor } = useHost();
  const zoomBy = (factor: number): Promise<void> => sheet.zoomBy(factor).catch(monitor.reportError);
  return (
    <View style={styles.toolbar}>
      <View style={styles.toggle}>
        {onToggle && (
          <Button
            testID="proofread"
            mode="text"
            icon={isPageHidden ? FileTextIcon : ListChecksIcon}
            label={translate(isPageHidden ? PREVIEW.showPage : PREVIEW.proofread)}
            onPress={onToggle}
          />
        )}
      </View>
      {!isPageHidden && (
        <>
          <IconAction
            testID="zoom-out"
            icon={ZoomOutIcon}
            label={translate(PREVIEW.zoomOut)}
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
          <IconAction
            testID="zoom-in"
            icon={ZoomInIcon}
            label={translate(PREVIEW.zoomIn)}
            onPress={() => zoomBy(ZOOM_STEP)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 6 },
  toggle: { flex: 1, alignItems: 'flex-start' },
});
