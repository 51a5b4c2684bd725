import { portBase, ports } from '../ports';
import { LOOPBACK_HOST, PROJECT_ID } from './addresses';

/** Points the Admin SDK at the emulators and keeps it on loopback. */
export const emulatorEnvironment = {
  TRIBUTARY_PORT_BASE: String(portBase),
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  // Both are needed to stop the SDK from probing the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.metadataSink}`,
};

export const PROVIDER_URL = `http://${LOOPBACK_HOST}:${ports.provider}`;

export const MAIL_CATCHER_URL = `http://${LOOPBACK_HOST}:${ports.mailCatcher}`;

export const MAIL_CATCHER_SMTP_SETTINGS = {
  url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  senderAddress: 'notices@tributary.example',
};

export function getFunctionUrl(functionName: string): string {
  return `http://${LOOPBACK_HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}
