import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import { pressButton, selectOption } from '../../../../test/interactions';
import { ServicesProvider } from '../../../services/ServicesProvider';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';
import { IosDateTimePicker } from '../IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  title: 'Date and time',
  value: { date: '2027-01-09', time: '07:30' },
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

function renderPicker(picker) {
  const platform = createTestPlatform({
    locale: { timeZone: 'America/Los_Angeles' },
  });
  render(picker, {
    wrapper: ({ children }) => (
      <ServicesProvider platform={platform}>{children}</ServicesProvider>
    ),
  });
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  function getDialogProps() {
    return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  }

  function confirmDialog(timestamp) {
    act(() => getDialogProps().onValueChange({}, new Date(timestamp)));
  }

  it('passes the value and the limits in UTC', () => {
    renderPicker(
      <AndroidDateTimePicker
        {...props}
        mode="date"
        minDate="2027-01-01"
        maxDate="2027-01-10"
      />,
    );

    expect(getDialogProps()).toMatchObject({
      timeZoneName: 'UTC',
      value: new Date('2027-01-09T07:30:00Z'),
      minimumDate: new Date('2027-01-01T00:00:00Z'),
      maximumDate: new Date('2027-01-10T23:59:00Z'),
    });
  });

  it('opens the time dialog on the picked date', () => {
    renderPicker(<AndroidDateTimePicker {...props} mode="datetime" />);

    confirmDialog('2026-12-24T07:30:00Z');

    expect(getDialogProps()).toMatchObject({
      mode: 'time',
      value: new Date('2026-12-24T07:30:00Z'),
    });
  });

  it('confirms once, after both dialogs', () => {
    renderPicker(<AndroidDateTimePicker {...props} mode="datetime" />);

    confirmDialog('2026-12-24T07:30:00Z');
    confirmDialog('2026-12-24T23:45:00Z');

    expect(props.onConfirm.mock.calls).toEqual([
      [{ date: '2026-12-24', time: '23:45' }],
    ]);
  });

  it('cancels when the time dialog is dismissed', () => {
    renderPicker(<AndroidDateTimePicker {...props} mode="datetime" />);
    confirmDialog('2026-12-24T07:30:00Z');

    getDialogProps().onDismiss();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not open the dialog again when its parent renders', () => {
    renderPicker(<AndroidDateTimePicker {...props} mode="date" />);

    screen.rerender(
      <AndroidDateTimePicker {...props} mode="date" onConfirm={jest.fn()} />,
    );

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    renderPicker(<AndroidDateTimePicker {...props} mode="time" />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on iOS', () => {
  function getWheelProps() {
    return screen.UNSAFE_getByType(DateTimePicker).props;
  }

  function setWheels(timestamp) {
    act(() => getWheelProps().onValueChange({}, new Date(timestamp)));
  }

  it('shows the time wheels on the picked date', async () => {
    renderPicker(<IosDateTimePicker {...props} mode="datetime" />);
    setWheels('2026-12-24T07:30:00Z');

    await selectOption(/7:30/);

    expect(getWheelProps()).toMatchObject({
      mode: 'time',
      value: new Date('2026-12-24T07:30:00Z'),
    });
  });

  it('confirms a time that the device time zone skips', async () => {
    renderPicker(<IosDateTimePicker {...props} mode="datetime" />);
    setWheels('2026-03-08T02:30:00Z');

    await pressButton('Done');

    expect(props.onConfirm.mock.calls).toEqual([
      [{ date: '2026-03-08', time: '02:30' }],
    ]);
  });

  it('discards the picked value on Cancel', async () => {
    renderPicker(<IosDateTimePicker {...props} mode="date" />);
    setWheels('2026-12-24T07:30:00Z');

    await pressButton('Cancel');

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
