import path from 'node:path';
import { portBase } from '../ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// Not under .local/: the CLI's file watcher ignores paths with a dot segment.
export const BUILD_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  `build/emulators/${portBase}`,
);
export const FUNCTIONS_BUILD_DIRECTORY = path.join(
  BUILD_DIRECTORY,
  'functions',
);
export const LOG_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  `.local/logs/${portBase}`,
);
export const LOG_FILE = path.join(LOG_DIRECTORY, 'emulators.log');
