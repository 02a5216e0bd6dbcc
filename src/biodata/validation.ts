import Joi from 'joi';
import type { Language } from '../i18n/language';
import { calculateAge, type IsoDate } from './dates';
import { diagnoseDateDraft, diagnoseTimeDraft, type DraftProblem } from './drafts';
import { getFieldLabel, getTypedText, isPhoneField } from './fields';
import {
  MAX_AGE,
  MAX_HEADER_LINE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_TITLE_LINE_LENGTH,
  MAX_VALUE_LENGTH,
  MIN_AGE,
} from './limits';
import type { Biodata, NewField } from './model';
import { parsePhoneList } from './phone';
import { exceedsLength, normalizeText } from './text';

export type FieldProblemCode =
  DraftProblem | 'nameEmpty' | 'tooLong' | 'phoneInvalid' | 'dateInFuture' | 'tooYoung' | 'tooOld';
export type LabelProblemCode = 'labelEmpty' | 'labelTooLong' | 'labelRepeated';
export type HeaderProblemCode = 'headerLineTooLong' | 'titleTooLong';

/** Something that blocks export. Nothing blocks saving. */
export type Problem =
  | { kind: 'field'; fieldId: string; code: FieldProblemCode }
  | { kind: 'name'; code: 'nameRemoved' }
  | { kind: 'header'; code: HeaderProblemCode };

/** Joi's own messages can quote the value, so every rule reports a code instead. */
function createRule(
  code: FieldProblemCode | LabelProblemCode,
  isValid: (value: string, context: Joi.Context) => boolean,
): Joi.CustomValidator<string> {
  return (value, helpers) =>
    isValid(value, helpers.prefs.context ?? {}) ? value : helpers.message({ custom: code });
}

const textSchema = Joi.string().custom(
  createRule('tooLong', (text) => !exceedsLength(text, MAX_VALUE_LENGTH)),
);
const nameSchema = textSchema.messages({ 'string.empty': 'nameEmpty' });
const optionalTextSchema = textSchema.allow('');
const phoneSchema = optionalTextSchema.custom(
  createRule('phoneInvalid', (text) => parsePhoneList(text) !== null),
);
const birthDateSchema = Joi.string()
  .allow('')
  .custom(createRule('dateInFuture', (date, { today }) => date <= today))
  .custom(createRule('tooYoung', (date, { today }) => calculateAge(date, today) >= MIN_AGE))
  .custom(createRule('tooOld', (date, { today }) => calculateAge(date, today) <= MAX_AGE));
const labelSchema = Joi.string()
  .insensitive()
  .invalid(Joi.in('$existingLabels'))
  .custom(createRule('labelTooLong', (label) => !exceedsLength(label, MAX_LABEL_LENGTH)))
  .messages({ 'string.empty': 'labelEmpty', 'any.invalid': 'labelRepeated' });

function findErrorCode<Code>(schema: Joi.Schema, text: string, context: Joi.Context): Code | null {
  const { error } = schema.validate(normalizeText(text), { context });
  return error ? (error.message as Code) : null;
}

function getSchema(field: NewField): Joi.Schema {
  if (field.key === 'name') return nameSchema;
  if (field.type === 'date') return birthDateSchema;
  return isPhoneField(field) ? phoneSchema : optionalTextSchema;
}

/** A hidden field has no problems. */
export function validateField(field: NewField, today: IsoDate): FieldProblemCode | null {
  if (field.hidden) return null;
  if (field.draft)
    return field.type === 'date' ? diagnoseDateDraft(field.draft) : diagnoseTimeDraft(field.draft);
  return findErrorCode(getSchema(field), getTypedText(field), { today });
}

/** Checks a custom label against the other fields of its section. */
export function validateLabel(
  label: string,
  siblingFields: readonly NewField[],
  language: Language,
): LabelProblemCode | null {
  const existingLabels = siblingFields.map((field) => normalizeText(getFieldLabel(field, language)));
  return findErrorCode(labelSchema, label, { existingLabels });
}

export function validateHeader(
  header: Pick<Biodata, 'headerLineKey' | 'customHeaderLine' | 'titleLine'>,
): HeaderProblemCode[] {
  const codes: HeaderProblemCode[] = [];
  if (header.headerLineKey === 'custom' && exceedsLength(header.customHeaderLine, MAX_HEADER_LINE_LENGTH)) {
    codes.push('headerLineTooLong');
  }
  if (exceedsLength(header.titleLine ?? '', MAX_TITLE_LINE_LENGTH)) codes.push('titleTooLong');
  return codes;
}

export function validateBiodata(biodata: Biodata, today: IsoDate): Problem[] {
  const problems: Problem[] = [];
  if (!biodata.fields.some((field) => field.key === 'name' && !field.hidden)) {
    problems.push({ kind: 'name', code: 'nameRemoved' });
  }
  for (const field of biodata.fields) {
    const code = validateField(field, today);
    if (code) problems.push({ kind: 'field', fieldId: field.id, code });
  }
  for (const code of validateHeader(biodata)) problems.push({ kind: 'header', code });
  return problems;
}
