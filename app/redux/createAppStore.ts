import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import type { Services } from '@app/services/types';

import { deviceReducer, deviceStateRead, readDeviceState } from './deviceSlice';
import { recordsReducer } from './recordsSlice';
import { createPersistence, type Persistence } from './storage/persistence';
import { storageReducer } from './storageSlice';

const rootReducer = combineReducers({
  records: recordsReducer,
  device: deviceReducer,
  storage: storageReducer,
});

export interface ThunkExtra {
  services: Services;
  persistence: Persistence;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

/** The store reads nothing until `loadRecords` is dispatched. */
export function createAppStore(services: Services): AppStore {
  const persistence = createPersistence(services, () => store);
  const extraArgument: ThunkExtra = { services, persistence };
  const store: AppStore = configureStore({
    reducer: persistReducer<RootState, UnknownAction>(
      persistence.config,
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both development checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(deviceStateRead(readDeviceState(services)));
  return store;
}
