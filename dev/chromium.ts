import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium and the offline Firestore SDK would otherwise contact Google hosts.
const LOOPBACK_ONLY_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

function listCandidatePaths(): string[] {
  if (process.env.CHROMIUM_PATH) {
    return [process.env.CHROMIUM_PATH];
  }
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
}

export function getChromiumLaunchOptions(
  extraFlags: string[] = [],
): LaunchOptions {
  const executablePath = listCandidatePaths().find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Add it to PATH, or set CHROMIUM_PATH to its executable.',
    );
  }
  return { executablePath, args: [...LOOPBACK_ONLY_FLAGS, ...extraFlags] };
}
