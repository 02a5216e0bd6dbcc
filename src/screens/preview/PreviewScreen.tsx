import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../../i18n/messages/common';
import { PREVIEW } from '../../i18n/messages/preview';
import { IconAction } from '../../ui/IconAction';
import { HouseIcon, PencilIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { useTranslate } from '../../ui/translation';
import { BiodataScope, useBiodataId } from '../shared/BiodataScope';
import { getStepPath, type Step } from '../shared/paths';
import { useDocument } from '../shared/useDocument';
import { SIDE_PANEL_STYLE, useIsWide } from '../shared/useIsWide';
import { usePageView } from '../shared/usePageView';
import { Offscreen } from '../shared/Offscreen';
import { ExportBar, type ExportDialog } from './ExportBar';
import { PageToolbar } from './PageToolbar';
import { ProofreadingList } from './ProofreadingList';
import { useExporter } from './useExporter';
import { useOmissions } from './useOmissions';

function Preview(): ReactElement {
  const translate = useTranslate();
  const id = useBiodataId();
  const isWide = useIsWide();
  const [openDialog, setOpenDialog] = useState<ExportDialog>(null);
  const shareOmissions = useOmissions();
  const omissions = openDialog === 'share' ? shareOmissions : [];
  const [isProofreading, setIsProofreading] = useState(false);
  const biodataDocument = useDocument(omissions);
  const pageView = usePageView(biodataDocument);
  const exporter = useExporter(biodataDocument, pageView, omissions.length > 0);

  const openStep = (step: Step): void => router.dismissTo(getStepPath(id, step));
  const isPageHidden = isProofreading && !isWide;
  const actions = (
    <>
      <IconAction
        testID="edit"
        icon={PencilIcon}
        label={translate(COMMON.edit)}
        color="onAppBar"
        onPress={() => openStep('form')}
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

  return (
    <Screen title={translate(PREVIEW.title)} actions={actions}>
      <View style={[styles.fill, isWide && styles.widePanes]}>
        <View style={!isPageHidden && styles.fill}>
          <PageToolbar
            sheet={pageView.sheet}
            isPageHidden={isPageHidden}
            onToggle={isWide ? undefined : () => setIsProofreading(!isProofreading)}
          />
          <Offscreen isOffscreen={isPageHidden}>{pageView.view}</Offscreen>
        </View>
        <View style={isWide ? SIDE_PANEL_STYLE : isPageHidden && styles.fill}>
          {(isWide || isProofreading) && (
            <ProofreadingList biodataDocument={biodataDocument} onOpenStep={openStep} />
          )}
          <ExportBar
            exporter={exporter}
            pageCount={pageView.pageCount}
            openDialog={openDialog}
            onOpenDialog={setOpenDialog}
            onOpenStep={openStep}
          />
        </View>
      </View>
    </Screen>
  );
}

export function PreviewScreen(): ReactElement {
  return (
    <BiodataScope>
      <Preview />
    </BiodataScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  widePanes: { flexDirection: 'row-reverse' },
});
