// On Android, 127.0.0.1 is the device itself. `adb reverse` forwards the ports
// that dev/phone/index.tsx uses to this computer.
import {
  adb,
  getAdbPath,
  tryRunAdbReverse,
} from '@react-native-community/cli-platform-android';
import { DEV_PORT_BASE, getPorts } from './emulators/addresses';

const { auth, firestore, functions, provider } = getPorts(DEV_PORT_BASE);

for (const deviceId of adb.getDevices(getAdbPath())) {
  for (const port of [auth, firestore, functions, provider]) {
    tryRunAdbReverse(port, deviceId);
  }
}
