import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../../domain/time';
import { buildAccount, buildDigests, buildRow } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import {
  advanceTimers,
  enterPasscode,
  fillField,
  pressButton,
  setVisibility,
  signInAndSetUp,
} from './steps';

// Jest resolves the iOS module, which ignores its listeners.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const exitApp = jest.spyOn(BackHandler, 'exitApp');
let services;

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  exitApp.mockClear();
  services = createFakeServices();
  const { documents, handlers } = services.backend;
  documents.accounts.push(
    buildAccount({ id: 'savings', name: 'Savings', type: 'savings' }),
  );
  documents.digests = buildDigests([buildRow()]);
  handlers.getSendTerms = async () => ({
    limits: { transfers: { limit: 1000_00, remaining: 1000_00 } },
  });
  handlers.submitOrder = () => new Promise(() => {});
  await signInAndSetUp(services);
});

async function pressBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTimers(0);
}

/** Android sends Back to an open modal, and not to `BackHandler`. */
async function pressBackOnSheet(title) {
  await act(async () =>
    fireEvent(screen.getByLabelText(title), 'requestClose'),
  );
}

describe('while locked', () => {
  beforeEach(async () => {
    await pressButton('Transfer');
    await setVisibility(services, 'background');
    services.time.epochMs += 6 * MINUTE_MS;
    await setVisibility(services, 'active');
    await pressBack();
  });

  test('Back leaves the app', () => {
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('Back pops no screen behind the lock', async () => {
    await enterPasscode();

    expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
  });
});

describe('on a form', () => {
  beforeEach(() => pressButton('Transfer'));

  test('Back leaves if nothing was typed', async () => {
    await pressBack();

    expect(screen.getByLabelText(/^Net total/)).toBeOnTheScreen();
  });

  test('Back asks before discarding input', async () => {
    await fillField('Amount', '25');
    await pressBack();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a second Back keeps the input', async () => {
    await fillField('Amount', '25');
    await pressBack();
    await pressBackOnSheet('Discard your changes?');

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(/25/);
  });
});

describe('on Review', () => {
  beforeEach(async () => {
    await pressButton('Transfer');
    await fillField('Amount', '25');
    await pressButton('Review and confirm');
    await advanceTimers(SECOND_MS);
  });

  test('Back returns to the filled form', async () => {
    await pressBack();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(/25/);
  });

  test('Back leaves the flow once the order is sent', async () => {
    await pressButton('Confirm transfer');
    await advanceTimers(0);
    await pressBack();

    expect(screen.getByLabelText(/^Net total/)).toBeOnTheScreen();
  });
});

describe('on a sheet', () => {
  const TITLE = 'Export 1 transaction';

  beforeEach(async () => {
    await pressButton(/^Everyday Checking/);
    await pressButton('Export');
  });

  test('Back closes it', async () => {
    await pressBackOnSheet(TITLE);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  test('Back keeps it open while it is busy', async () => {
    services.fileSharer.shareFile.mockReturnValue(new Promise(() => {}));
    await pressButton('Export CSV');
    await advanceTimers(0);
    await pressBackOnSheet(TITLE);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });
});
