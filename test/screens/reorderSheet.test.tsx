import { fireEvent, render, screen } from '@testing-library/react-native';
import { ReorderSheet } from '../../src/components/cards/ReorderSheet';
import { NoResponseError } from '../../src/services/backend';
import { createFakeServices } from '../fakes/services';
import { createSessionWrapper } from './sessionWrapper';

async function reportLostWithoutProfile(lifecycle) {
  const services = createFakeServices();
  services.backend.fetchDocuments.mockRejectedValue(
    new NoResponseError('fetchDocuments'),
  );
  render(<ReorderSheet card={{ id: 'card', lifecycle }} />, {
    wrapper: await createSessionWrapper(services),
  });
  fireEvent.press(await screen.findByRole('radio', { name: 'Lost' }));
}

test('closing a reordered card does not need the address', async () => {
  await reportLostWithoutProfile('reordered');

  expect(screen.getByRole('button', { name: 'Close this card' })).toBeEnabled();
});

test('ordering a card needs the address', async () => {
  await reportLostWithoutProfile('active');

  expect(
    screen.getByRole('button', { name: 'Order a new card' }),
  ).toBeDisabled();
});
