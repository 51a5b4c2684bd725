import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { ports } from '../ports';
import { LOOPBACK_HOST } from './addresses';

export function assertToolsInstalled(): void {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java was not found on PATH. The Firestore emulator needs Java 17 or later.',
    );
  }
  if (spawnSync('sh', ['-c', 'command -v firebase']).status !== 0) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Install firebase-tools 14.',
    );
  }
}

export async function assertPortFree(name: keyof typeof ports): Promise<void> {
  const server = createServer().listen(ports[name], LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${ports[name]} (${name}) is in use. Stop the process that holds it, or set TRIBUTARY_PORT_BASE to another base.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}
