import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

type LoadStatus = 'loading' | 'ready' | 'failed' | 'newerVersion';

/** The outcome of the last read and the last write. Not persisted. */
interface StorageState {
  loadStatus: LoadStatus;
  hasWriteFailed: boolean;
}

const initialState: StorageState = {
  loadStatus: 'loading',
  hasWriteFailed: false,
};

const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    loadFailed(state, action: PayloadAction<'failed' | 'newerVersion'>) {
      state.loadStatus = action.payload;
    },
    writeFailed(state) {
      state.hasWriteFailed = true;
    },
    writeConfirmed(state) {
      state.hasWriteFailed = false;
    },
  },
  extraReducers: builder => {
    builder.addCase(REHYDRATE, state => {
      state.loadStatus = 'ready';
    });
  },
  selectors: {
    selectLoadStatus: state => state.loadStatus,
    selectHasWriteFailed: state => state.hasWriteFailed,
  },
});

export const { loadFailed, writeConfirmed, writeFailed } = storageSlice.actions;
export const { selectHasWriteFailed, selectLoadStatus } =
  storageSlice.selectors;
export const storageReducer = storageSlice.reducer;
