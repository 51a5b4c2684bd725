import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildNotice } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { findListener, pressButton, signInAndSetUp } from './steps';

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.backend.documents.notices = times(21, index =>
    buildNotice({
      id: `notice-${index}`,
      title: `Notice ${index}`,
      isSeen: true,
    }),
  );
  await signInAndSetUp(services);
});

test('start-up listens to only 20 notices', () => {
  const [query] = findListener(services, 'notices');

  expect(query.limit).toBe(20);
});

test('the inbox loads the older notices', async () => {
  await pressButton('Inbox');

  expect(await screen.findByText('Notice 20')).toBeOnTheScreen();
});
