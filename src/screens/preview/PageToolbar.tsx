import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PREVIEW } from '../../i18n/messages/preview';
import { Button } from '../../ui/Button';
import { IconAction } from '../../ui/IconAction';
import { FileTextIcon, ListChecksIcon, ZoomInIcon, ZoomOutIcon } from '../../ui/icons';
import { useTranslate } from '../../ui/translation';
import { useEditor } from '../editor/editorContext';
import { useHost } from '../shared/appContext';
import { useIsWide } from '../shared/useIsWide';
import { useOpenTab } from '../shared/useOpenTab';

const ZOOM_STEP = 1.5;

export function PageToolbar(): ReactElement {
  const translate = useTranslate();
  const { monitor } = useHost();
  const { tab, sheet } = useEditor();
  const openTab = useOpenTab();
  const isWide = useIsWide();
  const isProofreading = tab === 'proofread' && !isWide;
  const zoomBy = (factor: number): Promise<void> => sheet.zoomBy(factor).catch(monitor.reportError);
  return (
    <View style={styles.toolbar}>
      <View style={styles.toggle}>
        {!isWide && (
          <Button
            testID="proofread"
            mode="text"
            icon={isProofreading ? FileTextIcon : ListChecksIcon}
            label={translate(isProofreading ? PREVIEW.showPage : PREVIEW.proofread)}
            onPress={() => openTab(isProofreading ? 'preview' : 'proofread')}
          />
        )}
      </View>
      {!isProofreading && (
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
