import { browserLocalPersistence } from 'firebase/auth';
import { App } from '../../App';
import type { Services } from '../../src/services';
import { createEmulatorClients } from '../emulatorClients';
import { getPorts, LOOPBACK_HOST } from '../emulators/addresses';
import { deviceControls } from './deviceControls';
import { requestPermission } from './permissions';
import { renderRoot } from './renderRoot';
import { biometrics } from './standIns/biometrics';
import { CheckCamera } from './standIns/CheckCamera';
import { clock } from './standIns/clock';
import { withClosableListeners } from './standIns/closableListeners';
import { DatePicker } from './standIns/DatePicker';
import { createDisconnectableBackend } from './standIns/disconnectableBackend';
import { externalApps } from './standIns/externalApps';
import { fileSharer } from './standIns/fileSharer';
import { keyValueStore } from './standIns/keyValueStore';
import { lifecycle } from './standIns/lifecycle';
import { locator } from './standIns/locator';
import { mediaStore } from './standIns/mediaStore';
import { network } from './standIns/network';
import { notifier } from './standIns/notifier';
import { PdfView } from './standIns/PdfView';
import { photoPicker } from './standIns/photoPicker';
import { ProviderWebView } from './standIns/ProviderWebView';
import { withReadFaults } from './standIns/readFaults';
import { secretStore } from './standIns/secretStore';

const ports = getPorts(import.meta.env.PORT_BASE);

const clients = createEmulatorClients(ports, browserLocalPersistence);
const backend = withClosableListeners(createDisconnectableBackend(clients));

// `phone.html?noMediaStore` previews a release whose bank has supplied none.
const hasMediaStore = !new URLSearchParams(window.location.search).has(
  'noMediaStore',
);

const services: Services = {
  backend: withReadFaults(backend),
  mediaStore: hasMediaStore ? mediaStore : null,
  secretStore,
  keyValueStore,
  biometrics,
  lifecycle,
  network,
  clock,
  externalApps,
  photoPicker,
  requestCameraAccess: () => requestPermission('camera'),
  CheckCamera,
  fileSharer,
  locator,
  notifier,
  PdfView,
  DatePicker,
  ProviderWebView,
  webViewUrlPrefixes: [`http://${LOOPBACK_HOST}:${ports.provider}/`],
};

window.deviceControls = deviceControls;
window.closeListeners = backend.closeListeners;
window.mediaStore = mediaStore;
document.body.classList.toggle('framed', window.parent !== window);
renderRoot(<App services={services} />);
