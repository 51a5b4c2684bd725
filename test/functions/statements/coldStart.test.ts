import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { emulatorEnvironment } from '../../../dev/emulators/environment';
import { ROOT_DIRECTORY } from '../../../dev/emulators/paths';
import { buildFunctions } from '../../../scripts/buildFunctions';

const LIST_LOADED_MODULES =
  "require('./functions/lib'); JSON.stringify(Object.keys(require.cache))";

let startupPaths;

function listStartupPaths(packageName) {
  return startupPaths.filter(path => path.split(/[\\/]/).includes(packageName));
}

beforeAll(async () => {
  const { metafile } = await buildFunctions();
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--print', LIST_LOADED_MODULES],
    {
      cwd: ROOT_DIRECTORY,
      env: emulatorEnvironment,
      encoding: 'utf8',
    },
  );
  startupPaths = [...Object.keys(metafile.inputs), ...JSON.parse(stdout)];
});

test('a cold start loads firebase-admin', () => {
  expect(listStartupPaths('firebase-admin')).not.toEqual([]);
});

test.each(['pdfkit', 'fontkit', 'zipcodes'])(
  'a cold start does not load %s',
  packageName => {
    expect(listStartupPaths(packageName)).toEqual([]);
  },
);
