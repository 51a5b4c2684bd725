import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';

export const FUNCTIONS_BUILD_OPTIONS = {
  absWorkingDir: path.resolve(__dirname, '..'),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  sourcemap: true,
  // The runtime installs these from functions/package.json.
  external: ['firebase-admin', 'firebase-functions'],
} satisfies BuildOptions;

/** Writes functions/lib. `metafile.inputs` lists the bundled source files. */
export function buildFunctions() {
  return build({
    ...FUNCTIONS_BUILD_OPTIONS,
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
    metafile: true,
  });
}

if (require.main === module) {
  buildFunctions().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
