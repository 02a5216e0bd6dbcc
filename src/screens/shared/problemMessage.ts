import {
  MAX_AGE,
  MAX_HEADER_LINE_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_TITLE_LINE_LENGTH,
  MAX_VALUE_LENGTH,
  MIN_AGE,
} from '../../biodata/limits';
import type { LabelProblemCode, Problem } from '../../biodata/validation';
import { PROBLEMS } from '../../i18n/messages/problems';
import type { Translate } from '../../ui/translation';

type ProblemCode = Problem['code'] | LabelProblemCode;

const LIMITS: Partial<Record<ProblemCode, number>> = {
  tooLong: MAX_VALUE_LENGTH,
  tooYoung: MIN_AGE,
  tooOld: MAX_AGE,
  labelTooLong: MAX_LABEL_LENGTH,
  titleTooLong: MAX_TITLE_LINE_LENGTH,
  headerLineTooLong: MAX_HEADER_LINE_LENGTH,
};

export function getProblemMessage(code: ProblemCode, translate: Translate): string {
  return translate(PROBLEMS[code], { limit: LIMITS[code] ?? '' });
}
