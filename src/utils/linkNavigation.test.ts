import { classifyLinkNavigation } from './linkNavigation';

test.each([
  ['https://provider.example/login', 'load'],
  ['tributary://link-complete?state=1', 'complete'],
  ['otherbank://authorize', 'openExternally'],
  ['http://provider.example/login', 'block'],
  ['FILE:///private/data', 'block'],
  ['intent://scan#Intent;end', 'block'],
  ['not a url', 'block'],
])('%s is classified as %s', (url, expected) => {
  expect(classifyLinkNavigation(url, ['https://'])).toBe(expected);
});
