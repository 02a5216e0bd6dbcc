import { MONTH_NAMES } from '../../i18n/words/calendar';
import type { GlossaryEntries } from './entries';

export const CALENDAR_TERMS: GlossaryEntries = {
  ...Object.fromEntries(MONTH_NAMES.map(({ mr, hi, en }) => [`${mr}|${hi}`, en])),
  सोमवार: 'Monday',
  'मंगळवार|मंगलवार': 'Tuesday',
  बुधवार: 'Wednesday',
  गुरुवार: 'Thursday',
  शुक्रवार: 'Friday',
  शनिवार: 'Saturday',
  रविवार: 'Sunday',
  'सकाळी|सुबह': 'Morning',
  'दुपारी|दोपहर': 'Afternoon',
  'सायंकाळी|संध्याकाळी': 'Evening',
  रात्री: 'Night',
  // Old city wards are named after their market day.
  'सोमवार पेठ': 'Somwar Peth',
  'मंगळवार पेठ': 'Mangalwar Peth',
  'बुधवार पेठ': 'Budhwar Peth',
  'गुरुवार पेठ': 'Guruwar Peth',
  'शुक्रवार पेठ': 'Shukrawar Peth',
  'शनिवार पेठ': 'Shaniwar Peth',
  'रविवार पेठ': 'Raviwar Peth',
};
