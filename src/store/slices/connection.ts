import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { returnToSignIn } from './session';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true },
  reducers: {
    setHasNetwork(state, action: PayloadAction<boolean>) {
      state.hasNetwork = action.payload;
    },
    setServerReachable(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  extraReducers: builder => {
    // Reachability comes from the session listener, which is closed by then.
    builder.addCase(returnToSignIn, state => {
      state.isServerReachable = true;
    });
  },
  selectors: {
    selectIsOnline: state => state.hasNetwork && state.isServerReachable,
  },
});

export const { setHasNetwork, setServerReachable } = connectionSlice.actions;
export const { selectIsOnline } = connectionSlice.selectors;
