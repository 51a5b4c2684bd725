import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../../App';
import type { Services } from '../../src/services';
import { asyncStorageStore } from '../../src/services/device/asyncStorageStore';
import { createEmulatorClients } from '../emulatorClients';
import { getPorts, LOOPBACK_HOST } from '../emulators/addresses';
import { deviceControls } from './deviceControls';
import { renderRoot } from './renderRoot';
import { biometrics } from './standIns/biometrics';
import { clock } from './standIns/clock';
import { createDisconnectableBackend } from './standIns/disconnectableBackend';
import { externalApps } from './standIns/externalApps';
import { lifecycle } from './standIns/lifecycle';
import { network } from './standIns/network';
import { ProviderWebView } from './standIns/ProviderWebView';
import { secretStore } from './standIns/secretStore';

const ports = getPorts(import.meta.env.PORT_BASE);

const clients = createEmulatorClients(ports, browserLocalPersistence);

const services: Services = {
  backend: createDisconnectableBackend(clients),
  secretStore,
  keyValueStore: asyncStorageStore,
  biometrics,
  lifecycle,
  network,
  clock,
  externalApps,
  ProviderWebView,
  webViewUrlPrefixes: [`http://${LOOPBACK_HOST}:${ports.provider}/`],
};

window.deviceControls = deviceControls;
document.body.classList.toggle('framed', window.parent !== window);
renderRoot(<App services={services} />);
