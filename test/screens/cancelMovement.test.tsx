import { render, screen } from '@testing-library/react-native';
import { CancelMovementActions } from '../../src/components/movements/CancelMovementActions';
import { createFakeServices } from '../fakes/services';
import { createSessionWrapper } from './sessionWrapper';
import { pressButton } from './steps';

const STOP_LABEL = 'Stop all these payments';
const PAYMENT = {
  type: 'payment',
  id: 'rent_2027-03-08',
  status: 'scheduled',
  sendOn: '2027-03-08',
  repeat: {
    seriesId: 'rent',
    frequency: 'weekly',
    startOn: '2027-03-08',
    endOn: null,
  },
};
let cancelMovement;

beforeEach(async () => {
  const services = createFakeServices();
  cancelMovement = jest.fn(async () => ({}));
  services.backend.handlers.cancelMovement = cancelMovement;
  render(<CancelMovementActions movement={PAYMENT} />, {
    wrapper: await createSessionWrapper(services),
  });
});

function setStatus(status) {
  screen.rerender(<CancelMovementActions movement={{ ...PAYMENT, status }} />);
}

describe('when the occurrence runs while a sheet is open', () => {
  test('the series can still be stopped', async () => {
    await pressButton(STOP_LABEL);
    setStatus('processing');
    await pressButton(STOP_LABEL);

    expect(cancelMovement).toHaveBeenCalledWith({
      type: 'payment',
      movementId: PAYMENT.id,
      scope: 'series',
    });
  });

  test('the stop sheet no longer promises to stop that occurrence', async () => {
    await pressButton(STOP_LABEL);
    setStatus('processing');

    expect(
      screen.getByText(/too late to stop the payment on Mar 8/),
    ).toBeOnTheScreen();
  });

  test('the skip sheet closes', async () => {
    await pressButton('Skip this payment');
    setStatus('processing');

    expect(screen.queryByText('Skip this payment?')).toBeNull();
  });
});
