import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AppVisibility } from '../../services/deviceServices';

interface LockState {
  isLocked: boolean;
  visibility: AppVisibility;
}

const initialState: LockState = { isLocked: true, visibility: 'active' };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockApp(state) {
      state.isLocked = true;
    },
    unlockApp(state) {
      state.isLocked = false;
    },
    setVisibility(state, action: PayloadAction<AppVisibility>) {
      state.visibility = action.payload;
    },
  },
  selectors: {
    selectIsLocked: state => state.isLocked,
    selectIsForeground: state => state.visibility === 'active',
    selectIsContentVisible: state =>
      state.visibility === 'active' && !state.isLocked,
  },
});

export const { lockApp, unlockApp, setVisibility } = lockSlice.actions;
export const { selectIsLocked, selectIsForeground, selectIsContentVisible } =
  lockSlice.selectors;
