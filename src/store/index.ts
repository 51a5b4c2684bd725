import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Services } from '../services';
import {
  createDeviceStorage,
  type DeviceStorage,
} from '../services/storage/deviceStorage';
import { connectionSlice } from './slices/connection';
import { historySlice } from './slices/history';
import { lockSlice } from './slices/lock';
import { sessionSlice } from './slices/session';

const reducer = combineSlices(
  sessionSlice,
  lockSlice,
  connectionSlice,
  historySlice,
);

type ClientState = ReturnType<typeof reducer>;
type ThunkDependencies = Services & { storage: DeviceStorage };

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  ClientState,
  ThunkDependencies,
  UnknownAction
>;

export function createClientStore(services: Services) {
  const extraArgument: ThunkDependencies = {
    ...services,
    storage: createDeviceStorage(services),
  };
  return configureStore({
    reducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument } }),
  });
}

type ClientStore = ReturnType<typeof createClientStore>;

export const useClientStore = useStore.withTypes<ClientStore>();
export const useStoreDispatch =
  useDispatch.withTypes<ClientStore['dispatch']>();
export const useStoreSelector = useSelector.withTypes<ClientState>();
