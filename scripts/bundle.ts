import { buildFunctions } from './buildFunctions';
import { buildPhoneBundle, PHONE_ENTRY_FILE } from './bundle/phoneBundle';
import { assertReleaseModules } from './bundle/releaseModules';

async function buildReleaseBundles(): Promise<void> {
  const projectRoot = process.cwd();

  const { metafile } = await buildFunctions();
  const functionsModulePaths = Object.keys(metafile.inputs);
  assertReleaseModules({
    projectRoot,
    entryFile: 'functions/src/index.ts',
    modulePaths: functionsModulePaths,
  });
  console.log(`functions: ${functionsModulePaths.length} modules`);

  for (const platform of ['android', 'ios'] as const) {
    const { modulePaths, bytecodeBytes } = buildPhoneBundle(platform);
    assertReleaseModules({
      projectRoot,
      entryFile: PHONE_ENTRY_FILE,
      modulePaths,
    });
    const megabytes = (bytecodeBytes / 1_000_000).toFixed(2);
    console.log(
      `${platform}: ${modulePaths.length} modules, ${megabytes} MB of bytecode`,
    );
  }
}

buildReleaseBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
