import NativeDatePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDatePicker');
jest.useFakeTimers();

function renderInModal(props = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <Modal>
      <DatePicker
        title="From"
        initialDate="2026-03-08"
        {...handlers}
        {...props}
      />
    </Modal>,
  );
  return { ...handlers, picker: screen.UNSAFE_getByType(NativeDatePicker) };
}

test('shows the title', () => {
  renderInModal();

  expect(screen.getByRole('heading', { name: 'From' })).toBeOnTheScreen();
});

test('confirms the initial date when nothing changes', () => {
  const { onConfirm } = renderInModal();

  fireEvent.press(screen.getByText('Confirm'));

  expect(onConfirm).toHaveBeenCalledWith('2026-03-08');
});

test.each(['00:00', '23:59'])('confirms the local date at %s', time => {
  const { onConfirm, picker } = renderInModal();

  fireEvent(picker, 'change', {}, new Date(`2026-11-01T${time}`));
  fireEvent.press(screen.getByText('Confirm'));

  expect(onConfirm).toHaveBeenCalledWith('2026-11-01');
});

test('allows the whole local day at both limits', () => {
  const { picker } = renderInModal({
    minimumDate: '2026-03-01',
    maximumDate: '2026-03-31',
  });

  expect(picker.props).toMatchObject({
    minimumDate: new Date('2026-03-01T00:00'),
    maximumDate: new Date('2026-03-31T23:59:59.999'),
  });
});

test('cancels without confirming', () => {
  const { onConfirm, onCancel } = renderInModal();

  fireEvent.press(screen.getByText('Cancel'));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
