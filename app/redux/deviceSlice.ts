import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Services } from '@app/services/types';
import { convertInstantToDate } from '@data/dates';

/** Device values that can change while the app runs. Not persisted. */
interface DeviceState {
  today: string;
  languageTag: string;
  currencyCode: string;
}

const FALLBACK_CURRENCY_CODE = 'USD';

export function readDeviceState(services: Services): DeviceState {
  const { languageTag, currencyCode } = services.getLocale();
  return {
    today: convertInstantToDate(services.getCurrentTime()),
    languageTag,
    currencyCode: currencyCode ?? FALLBACK_CURRENCY_CODE,
  };
}

// `createAppStore` fills this slice from `readDeviceState`.
const initialState: DeviceState = {
  today: '',
  languageTag: '',
  currencyCode: '',
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateRead(state, action: PayloadAction<DeviceState>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceStateRead } = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
