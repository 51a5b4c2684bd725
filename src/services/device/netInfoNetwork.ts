import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../deviceServices';

// An unknown state (null) counts as connected, so that requests are attempted.
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetInfoNetwork(): Network {
  // The default reachability check polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => hasConnection(await NetInfo.refresh()),
    watchConnection: onChange =>
      NetInfo.addEventListener(state => onChange(hasConnection(state))),
  };
}
