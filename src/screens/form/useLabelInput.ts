import { useState } from 'react';
import type { Field, Section } from '../../biodata/model';
import { normalizeText } from '../../biodata/text';
import { validateLabel } from '../../biodata/validation';
import { useTranslate } from '../../ui/translation';
import { useBiodata } from '../shared/BiodataScope';
import { getProblemMessage } from '../shared/problemMessage';

interface LabelInputProps {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

/** Returns the props of a custom label's `TextField`. `ownField` is the field being relabelled, if any. */
export function useLabelInput(
  section: Section,
  onValidLabel: (label: string) => void,
  ownField?: Field,
): LabelInputProps {
  const translate = useTranslate();
  const { fields, language } = useBiodata((biodata) => biodata);
  const [value, setValue] = useState(ownField?.label ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const siblingFields = fields.filter((field) => field.section === section && field.id !== ownField?.id);
  const problemCode = validateLabel(value, siblingFields, language);
  return {
    value,
    error: isSubmitted && problemCode ? getProblemMessage(problemCode, translate) : undefined,
    onChangeText: setValue,
    onSubmitEditing() {
      setIsSubmitted(true);
      if (!problemCode) onValidLabel(normalizeText(value));
    },
  };
}
