import { BACKUP_SCENARIOS } from './backup';
import { EMPTY_SCENARIOS } from './empty';
import { EVENT_SCENARIOS } from './events';
import { FAILURE_SCENARIOS } from './failures';
import { INVENTORY_SCENARIOS } from './inventory';
import { PHOTO_SCENARIOS } from './photos';
import { PICKER_SCENARIOS } from './picker';
import { REPORT_SCENARIOS } from './reports';
import { RETURN_SCENARIOS } from './returns';
import { SETTINGS_SCENARIOS } from './settings';
import { SPREADSHEET_SCENARIOS } from './spreadsheets';
import { STRESS_SCENARIOS } from './stress';

/** Together these reach every screen. */
export const SCREEN_SCENARIOS = [
  ...EVENT_SCENARIOS,
  ...RETURN_SCENARIOS,
  ...PICKER_SCENARIOS,
  ...INVENTORY_SCENARIOS,
  ...PHOTO_SCENARIOS,
  ...REPORT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...SPREADSHEET_SCENARIOS,
];

/** These revisit the screens with no data, extreme data or failing services. */
export const STATE_SCENARIOS = [
  ...EMPTY_SCENARIOS,
  ...STRESS_SCENARIOS,
  ...FAILURE_SCENARIOS,
];
