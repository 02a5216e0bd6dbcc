import type { ReactElement } from 'react';
import { MAX_FIELD_COUNT } from '../../biodata/limits';
import type { Field } from '../../biodata/model';
import { splitField } from '../../biodata/splitField';
import type { FieldProblemCode } from '../../biodata/validation';
import { FORM } from '../../i18n/messages/form';
import { fieldSplit } from '../../store/edits';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { useTranslate } from '../../ui/translation';
import { useHost } from '../shared/appContext';
import { useBiodataGetter, useEditDispatch } from '../shared/BiodataScope';
import { getProblemMessage } from '../shared/problemMessage';

export function FieldProblem({ field, code }: { field: Field; code: FieldProblemCode }): ReactElement {
  const translate = useTranslate();
  const { device } = useHost();
  const getBiodata = useBiodataGetter();
  const dispatchEdit = useEditDispatch();

  function continueInNewRows(): void {
    const { fields, language } = getBiodata();
    const parts = splitField(field, fields, language, device.createId);
    if (fields.length + parts.length - 1 > MAX_FIELD_COUNT) {
      showToast({ tone: 'error', message: translate(FORM.fieldLimit, { limit: MAX_FIELD_COUNT }) });
    } else {
      dispatchEdit(fieldSplit({ fieldId: field.id, parts }));
    }
  }

  return (
    <>
      <ErrorText message={getProblemMessage(code, translate)} />
      {code === 'tooLong' && (
        <Button
          testID="continue-in-new-row"
          mode="tonal"
          label={translate(FORM.continueInNewRow)}
          onPress={continueInNewRows}
        />
      )}
    </>
  );
}
