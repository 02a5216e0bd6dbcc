import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON } from '../../i18n/messages/common';
import { PREVIEW } from '../../i18n/messages/preview';
import { Button } from '../../ui/Button';
import { PrinterIcon, ShareIcon } from '../../ui/icons';
import { BottomBar } from '../../ui/Screen';
import { useTranslate } from '../../ui/translation';
import { ProblemsDialog } from '../shared/ProblemsDialog';
import { useValidation } from '../shared/useValidation';
import { SaveButton } from './SaveButton';
import { ShareDialog } from './ShareDialog';
import { useExporter } from './useExporter';
import { WordDialog } from './WordDialog';

interface Props {
  /** Whether the Share dialog is open. The page and the files then leave out what it omits. */
  isSharing: boolean;
  onSharingChange(isSharing: boolean): void;
}

export function ExportBar({ isSharing, onSharingChange }: Props): ReactElement {
  const translate = useTranslate();
  const { problems, checkBiodata, clearProblems } = useValidation();
  const [isWordDialogOpen, setIsWordDialogOpen] = useState(false);
  const exporter = useExporter(isSharing);
  const { runningTask } = exporter;

  function requireValid(action: () => void): () => void {
    return () => {
      if (checkBiodata()) action();
    };
  }

  return (
    <>
      <BottomBar>
        <View style={styles.row}>
          <SaveButton
            testID="save-pdf"
            label={PREVIEW.savePdf}
            hint={PREVIEW.savePdfHint}
            isBusy={runningTask === 'save.pdf'}
            onPress={requireValid(() => exporter.saveAs('pdf'))}
          />
          <SaveButton
            testID="save-jpg"
            label={PREVIEW.saveJpg}
            hint={PREVIEW.saveJpgHint}
            isBusy={runningTask === 'save.jpg'}
            onPress={requireValid(() => exporter.saveAs('jpg'))}
          />
          <SaveButton
            testID="save-word"
            label={PREVIEW.saveWord}
            hint={PREVIEW.saveWordHint}
            isBusy={runningTask === 'save.docx' || runningTask === 'save.doc'}
            onPress={requireValid(() => setIsWordDialogOpen(true))}
          />
        </View>
        <View style={styles.row}>
          <Button
            testID="print"
            mode="text"
            icon={PrinterIcon}
            label={translate(PREVIEW.print)}
            isBusy={runningTask === 'print'}
            onPress={requireValid(exporter.printPages)}
            style={styles.print}
          />
          <Button
            testID="share"
            icon={ShareIcon}
            label={translate(COMMON.share)}
            onPress={requireValid(() => onSharingChange(true))}
            style={styles.share}
          />
        </View>
      </BottomBar>
      {problems.length > 0 && <ProblemsDialog problems={problems} onClose={clearProblems} />}
      {isWordDialogOpen && (
        <WordDialog onSelect={exporter.saveAs} onClose={() => setIsWordDialogOpen(false)} />
      )}
      {isSharing && <ShareDialog exporter={exporter} onClose={() => onSharingChange(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  print: { flexGrow: 1 },
  share: { flexGrow: 4 },
});
