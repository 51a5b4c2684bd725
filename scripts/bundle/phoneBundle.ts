import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { runCommand } from './runCommand';

export const PHONE_ENTRY_FILE = 'index.js';
export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

// hermes-compiler ships one executable per host and declares no `bin`.
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'hermes-compiler/hermesc/linux64-bin/hermesc',
};

/** The flags of android/app/build.gradle and of Xcode's Release configuration. */
export const HERMESC_RELEASE_FLAGS = [
  '-O',
  '-output-source-map',
  '-fstrip-function-names',
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function compileBytecode(
  bundlePath: string,
  bytecodePath: string,
): Promise<void> {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`Unsupported host platform: ${process.platform}`);
  }
  await runCommand(require.resolve(hermescPath), [
    ...HERMESC_RELEASE_FLAGS,
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

/** Runs Metro and hermesc as a native release build does, into build/. */
export async function buildPhoneBundle(
  platform: PhonePlatform,
): Promise<{ modulePaths: string[]; bytecodeBytes: number }> {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${PHONE_ENTRY_FILE}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await compileBytecode(bundlePath, bytecodePath);

  const sourceMap = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  return {
    modulePaths: sourceMap.sources,
    bytecodeBytes: statSync(bytecodePath).size,
  };
}
