import path from 'node:path';
import { build, type BuildOptions } from 'esbuild';

export const FUNCTIONS_BUILD_OPTIONS = {
  absWorkingDir: path.resolve(__dirname, '..'),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  target: 'node20',
  sourcemap: true,
  // The runtime installs these from functions/package.json. The PDF and ZIP
  // packages read their own files, and every cold start would parse them if bundled.
  external: [
    'dejavu-fonts-ttf',
    'firebase-admin',
    'firebase-functions',
    'fontkit',
    'pdfkit',
    'zipcodes',
  ],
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
