import { createSlice } from '@reduxjs/toolkit';
import { unlockApp } from './lock';
import { returnToSignIn } from './session';

const initialState = {
  isFullHistoryRequested: false,
  isOutlookRequested: false,
};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    requestFullHistory(state) {
      state.isFullHistoryRequested = true;
    },
  },
  extraReducers: builder =>
    builder
      // Waits for the unlock, so that this work never slows the keypad.
      .addCase(unlockApp, state => {
        state.isOutlookRequested = true;
      })
      .addCase(returnToSignIn, () => initialState),
  selectors: {
    selectIsOutlookRequested: state => state.isOutlookRequested,
    selectIsFullHistoryRequested: state => state.isFullHistoryRequested,
  },
});

export const { requestFullHistory } = historySlice.actions;
export const { selectIsFullHistoryRequested, selectIsOutlookRequested } =
  historySlice.selectors;
