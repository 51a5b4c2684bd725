import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { addMonths } from '../../domain/calendar';
import { buildDigests, buildRow } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { pressButton, signInAndSetUp } from './steps';

test('older rows load when the only recent row is a tombstone', async () => {
  const services = createFakeServices();
  services.backend.documents.digests = buildDigests([
    buildRow({ id: 'hold', status: 'removed' }),
    ...range(30).map(index =>
      buildRow({
        id: `interest-${index}`,
        accountId: 'savings',
        date: `${addMonths('2026-12', -index)}-01`,
      }),
    ),
    buildRow({ date: '2020-01-05', description: 'OLD BOOKS' }),
  ]);
  await signInAndSetUp(services);

  await pressButton(/^Everyday Checking/);

  expect(await screen.findByText('OLD BOOKS')).toBeOnTheScreen();
});

test('opening an account opens no second listener', async () => {
  const services = createFakeServices();
  services.backend.documents.digests = buildDigests([buildRow()]);
  await signInAndSetUp(services);
  await screen.findByText('Everyday Checking');
  services.backend.watchDocuments.mockClear();

  await pressButton(/^Everyday Checking/);
  await screen.findByText('CAFÉ LUNA');

  expect(services.backend.watchDocuments).not.toHaveBeenCalled();
});
