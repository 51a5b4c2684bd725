import functionsManifest from '../functions/package.json';
import rootManifest from '../package.json';
import { FUNCTIONS_BUILD_OPTIONS } from './buildFunctions';

test('production installs the tested version of each external package', () => {
  const expected = Object.fromEntries(
    FUNCTIONS_BUILD_OPTIONS.external.map(name => [
      name,
      rootManifest.dependencies[name],
    ]),
  );

  expect(functionsManifest.dependencies).toEqual(expected);
});
