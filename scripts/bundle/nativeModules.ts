import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { PhonePlatform } from './phoneBundle';
import { runCommand } from './runCommand';

const CODEGEN_DIRECTORY = path.resolve('build', 'codegen');

const platformConfigsSchema = z.record(z.string(), z.unknown());
const autolinkingConfigSchema = z.object({
  project: platformConfigsSchema,
  dependencies: z.record(
    z.string(),
    z.object({ platforms: platformConfigsSchema }),
  ),
});
type AutolinkingConfig = z.infer<typeof autolinkingConfigSchema>;

export async function readAutolinkingConfig(): Promise<AutolinkingConfig> {
  const json = await runCommand('react-native', ['config']);
  return autolinkingConfigSchema.parse(JSON.parse(json));
}

/** Throws unless `platform` has a project that links every native library. */
export function assertAutolinking(
  config: AutolinkingConfig,
  platform: PhonePlatform,
): void {
  if (!config.project[platform]) {
    throw new Error(`Autolinking found no ${platform} project`);
  }
  const unlinkedNames = Object.entries(config.dependencies)
    .filter(([, { platforms }]) => !platforms[platform])
    .map(([name]) => name);
  if (unlinkedNames.length > 0) {
    throw new Error(`Not linked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
}

/** Generates the native interfaces of the app and its libraries. */
export async function runCodegen(): Promise<void> {
  // Codegen never deletes its temporary directories.
  const temporaryDirectory = path.join(CODEGEN_DIRECTORY, 'tmp');
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  mkdirSync(temporaryDirectory, { recursive: true });

  // `react-native codegen` lacks --forceOutputPath and writes to node_modules.
  await runCommand(
    process.execPath,
    [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${process.cwd()}`,
      '--targetPlatform=all',
      `--outputPath=${CODEGEN_DIRECTORY}`,
      '--forceOutputPath',
    ],
    { TMPDIR: temporaryDirectory },
  );
}
