// Uses no Node API, so the browser and phone entries can import it.

/** The `demo-` prefix keeps the Firebase tools away from real projects. */
export const PROJECT_ID = 'demo-tributary';
export const LOOPBACK_HOST = '127.0.0.1';

// The defaults differ so that tests can run beside `npm run dev`.
export const DEV_PORT_BASE = 5170;
export const TEST_PORT_BASE = 5270;

export function getPorts(base: number) {
  return {
    preview: base,
    testPreview: base + 1,
    auth: base + 2,
    firestore: base + 3,
    functions: base + 4,
    provider: base + 5,
    hub: base + 6,
    logging: base + 7,
    websocket: base + 8,
    eventarc: base + 9,
    tasks: base + 10,
    inspector: base + 11,
    metadataSink: base + 12,
    smtp: base + 13,
    mailCatcher: base + 14,
  };
}
