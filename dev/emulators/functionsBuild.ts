import { cp } from 'node:fs/promises';
import path from 'node:path';
import { context } from 'esbuild';
import { FUNCTIONS_BUILD_OPTIONS } from '../../scripts/buildFunctions';
import { FUNCTIONS_BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths';
import type { RunningService } from './service';

/** Bundles the dev entry. The emulator reloads whenever the bundle changes. */
export async function buildDevFunctions({
  shouldWatch,
}: {
  shouldWatch: boolean;
}): Promise<RunningService> {
  await cp(
    path.join(ROOT_DIRECTORY, 'functions/package.json'),
    path.join(FUNCTIONS_BUILD_DIRECTORY, 'package.json'),
  );
  const build = await context({
    ...FUNCTIONS_BUILD_OPTIONS,
    entryPoints: ['dev/functions/index.ts'],
    outfile: path.join(FUNCTIONS_BUILD_DIRECTORY, 'lib/index.js'),
  });
  try {
    await build.rebuild();
    if (shouldWatch) {
      await build.watch();
    }
  } catch (error) {
    await build.dispose();
    throw error;
  }
  return { stop: () => build.dispose() };
}
