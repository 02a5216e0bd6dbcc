import { toLocalIsoDate, type IsoDate } from '../../biodata/dates';

export function getToday(): IsoDate {
  return toLocalIsoDate(new Date());
}
