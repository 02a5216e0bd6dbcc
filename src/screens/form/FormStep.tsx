import { useState, type ReactElement } from 'react';
import { SECTIONS } from '../../biodata/model';
import { DragScrollView } from '../../ui/sortable/DragScrollView';
import { OpenFieldMenuContext } from './FieldHeader';
import { FieldMenu } from './FieldMenu';
import { FormIntroduction } from './FormIntroduction';
import { FormSection } from './FormSection';
import { UndoNotice, type RemovedField } from './UndoNotice';

export function FormStep(): ReactElement {
  const [menuFieldId, setMenuFieldId] = useState<string | null>(null);
  const [removedField, setRemovedField] = useState<RemovedField | null>(null);
  return (
    <OpenFieldMenuContext value={setMenuFieldId}>
      <DragScrollView>
        <FormIntroduction />
        {SECTIONS.map((section) => (
          <FormSection key={section} section={section} />
        ))}
      </DragScrollView>
      {removedField && <UndoNotice removedField={removedField} onClose={() => setRemovedField(null)} />}
      {menuFieldId !== null && (
        <FieldMenu fieldId={menuFieldId} onRemoved={setRemovedField} onClose={() => setMenuFieldId(null)} />
      )}
    </OpenFieldMenuContext>
  );
}
