import { buildFunctions } from './buildFunctions';
import { assertBytecodeSize } from './bundle/bytecodeSize';
import {
  assertAutolinking,
  readAutolinkingConfig,
  runCodegen,
} from './bundle/nativeModules';
import {
  buildPhoneBundle,
  PHONE_ENTRY_FILE,
  PHONE_PLATFORMS,
  type PhonePlatform,
} from './bundle/phoneBundle';
import { assertReleaseModules } from './bundle/releaseModules';

const projectRoot = process.cwd();

async function checkFunctionsBundle(): Promise<void> {
  const { metafile } = await buildFunctions();
  const modulePaths = Object.keys(metafile.inputs);
  assertReleaseModules({
    projectRoot,
    entryFile: 'functions/src/index.ts',
    modulePaths,
  });
  console.log(`functions: ${modulePaths.length} modules`);
}

async function checkNativeModules(): Promise<void> {
  const config = await readAutolinkingConfig();
  for (const platform of PHONE_PLATFORMS) {
    assertAutolinking(config, platform);
  }
  await runCodegen();
  const libraryCount = Object.keys(config.dependencies).length;
  console.log(`autolinking and codegen: ${libraryCount} native libraries`);
}

async function checkPhoneBundle(platform: PhonePlatform): Promise<void> {
  const { modulePaths, bytecodeBytes } = await buildPhoneBundle(platform);
  assertReleaseModules({
    projectRoot,
    entryFile: PHONE_ENTRY_FILE,
    modulePaths,
  });
  assertBytecodeSize(platform, bytecodeBytes);
  const megabytes = (bytecodeBytes / 1_000_000).toFixed(2);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`,
  );
}

async function buildReleaseBundles(): Promise<void> {
  await Promise.all([checkFunctionsBundle(), checkNativeModules()]);
  // hermesc is single-threaded, and so is Metro on a host with two cores.
  await Promise.all(PHONE_PLATFORMS.map(checkPhoneBundle));
}

buildReleaseBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
