import type { Thunk } from '..';
import { setHasNetwork } from '../slices/connection';

/** iOS reports no connectivity changes to an app in the background. */
export function refreshConnection(): Thunk {
  return async (dispatch, _getState, { network }) => {
    dispatch(setHasNetwork(await network.isConnected()));
  };
}
