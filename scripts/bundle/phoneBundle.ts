import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const PHONE_ENTRY_FILE = 'index.js';

// hermes-compiler ships one executable per host and declares no `bin`.
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`Unsupported host platform: ${process.platform}`);
  }
  execFileSync(
    require.resolve(hermescPath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

/** Runs Metro and hermesc as a native release build does, into build/. */
export function buildPhoneBundle(platform: 'android' | 'ios'): {
  modulePaths: string[];
  bytecodeBytes: number;
} {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${PHONE_ENTRY_FILE}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ],
    { stdio: 'inherit' },
  );
  compileBytecode(bundlePath, bytecodePath);

  const sourceMap = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  return {
    modulePaths: sourceMap.sources,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}
