import { readFileSync } from 'node:fs';
import { HERMESC_RELEASE_FLAGS } from './phoneBundle';

test('uses the hermesc flags of the Gradle release build', () => {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');

  const [, flagList] = buildScript.match(/hermesFlags = (.*)/);

  expect(JSON.parse(flagList)).toEqual(HERMESC_RELEASE_FLAGS);
});
