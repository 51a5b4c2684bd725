import { createSlice } from '@reduxjs/toolkit';
import { returnToSignIn } from './session';

const initialState = { isFullHistoryRequested: false };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    requestFullHistory(state) {
      state.isFullHistoryRequested = true;
    },
  },
  extraReducers: builder => builder.addCase(returnToSignIn, () => initialState),
  selectors: {
    selectIsFullHistoryRequested: state => state.isFullHistoryRequested,
  },
});

export const { requestFullHistory } = historySlice.actions;
export const { selectIsFullHistoryRequested } = historySlice.selectors;
