import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AmountField } from '../../src/components/common/AmountField';
import { DateField } from '../../src/components/common/DateField';
import { createFakeServices } from '../fakes/services';
import { createSessionWrapper } from './sessionWrapper';
import { pressButton } from './steps';

test.each([
  ['2027-03-01', '2027-03-10'],
  ['2027-03-15', '2027-03-15'],
  ['2027-03-31', '2027-03-20'],
])(
  'a DateField with value %s opens its picker on %s',
  async (value, expected) => {
    const services = {
      ...createFakeServices(),
      DatePicker: jest.fn(() => null),
    };
    render(
      <DateField
        label="Ends"
        value={value}
        minimumDate="2027-03-10"
        maximumDate="2027-03-20"
      />,
      { wrapper: await createSessionWrapper(services) },
    );
    await pressButton(/^Ends/);

    const [{ initialDate }] = services.DatePicker.mock.lastCall;
    expect(initialDate).toBe(expected);
  },
);

describe('an AmountField', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ios', '0.5', 'decimal-pad'],
    ['ios', '0,5', 'numbers-and-punctuation'],
    ['android', '0,5', 'decimal-pad'],
  ])(
    'on %s, in a locale that writes %s, uses %s',
    (platform, localeText, expected) => {
      jest.replaceProperty(Platform, 'OS', platform);
      jest
        .spyOn(Number.prototype, 'toLocaleString')
        .mockReturnValue(localeText);
      render(<AmountField label="Amount" value="" />);

      expect(screen.getByLabelText('Amount')).toHaveProp(
        'keyboardType',
        expected,
      );
    },
  );
});
