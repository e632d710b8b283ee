import { beforeEach, expect, it, jest } from '@jest/globals';
import { DAY_MS } from '@lotkeeper/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '@/components/form/DateTimeInput';
import { useDevice } from '@/store/device';
import { dayDialog, timeDialog } from './support/phone';

const NOW = Date.parse('2027-01-06T10:00:00Z');
const SHOWN = Date.parse('2027-01-05T08:00:00Z');
const DAY_CHOSEN = Date.parse('2026-12-28T08:00:00Z');
const CHOSEN = Date.parse('2026-12-28T14:05:00Z');

const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  // The phone is three days fast.
  jest.spyOn(Date, 'now').mockReturnValue(NOW + 3 * DAY_MS);
  useDevice.setState({ clockOffsetMs: -3 * DAY_MS });
  render(<DateTimeInput label="Arrival" valueMs={SHOWN} onChange={onChange} />);
});

if (Platform.OS === 'ios') {
  it("shows one picker, up to the server's now, and gives whole minutes", () => {
    const picker = screen.getByLabelText('Arrival');
    expect(picker.props).toMatchObject({ mode: 'datetime', date: SHOWN, maximumDate: NOW });
    fireEvent(picker, 'change', { nativeEvent: { timestamp: CHOSEN + 17_000 } });
    expect(onChange.mock.calls).toEqual([[CHOSEN]]);
  });
} else {
  async function pickDayThen(timeAnswer) {
    dayDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp: DAY_CHOSEN });
    timeDialog.open.mockResolvedValue(timeAnswer);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Arrival/ })));
  }

  it("asks for the day, up to the server's now, and then the time, and gives whole minutes", async () => {
    await pickDayThen({ action: 'timeSetAction', timestamp: CHOSEN + 17_000 });
    expect(dayDialog.open.mock.calls).toMatchObject([[{ value: SHOWN, maximumDate: NOW }]]);
    expect(timeDialog.open.mock.calls).toMatchObject([[{ value: DAY_CHOSEN }]]);
    expect(onChange.mock.calls).toEqual([[CHOSEN]]);
  });

  it('changes nothing when the time is cancelled', async () => {
    await pickDayThen({ action: 'dismissedAction' });
    expect(timeDialog.open).toHaveBeenCalled();
    expect(onChange).not.toHaveBeenCalled();
  });
}
