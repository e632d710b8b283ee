import { beforeEach, expect, it, jest } from '@jest/globals';
import { feeAt, HOUR_MS, stayOf, toFee, toInstant } from '@lotkeeper/core';
import { act, render, screen } from '@testing-library/react-native';
import { FeeHero } from '@/components/fee/FeeHero';
import { MemberContext } from '@/hooks/useMember';
import { noticeClockJump } from '@/services/serverClock';
import { useConnection } from '@/store/connection';
import { useDevice } from '@/store/device';

const mockNavigation = { isFocused: () => true, addListener: () => () => undefined };
jest.mock('@react-navigation/native', () => ({ useNavigation: () => mockNavigation }));

const NOW = Date.parse('2027-01-06T10:00:00Z');
const signedIn = { member: { role: 'manager' }, organisation: { currency: 'USD' } };

function parkedFor(elapsedMs) {
  const terms = { includedDays: 7, graceHours: 24, rate: '15.00' };
  const stay = { id: 'stay', terms, startedAt: toInstant(NOW - elapsedMs), endedAt: null };
  return { ...stay, fee: toFee(feeAt(stayOf(stay), NOW)) };
}

function show(assignment) {
  const source = { isStale: false, error: null, refetch: jest.fn() };
  render(
    <MemberContext value={signedIn}>
      <FeeHero assignment={assignment} source={source} />
    </MemberContext>,
  );
  return source;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  // Faking the clock is itself a jump, which must not reach the test.
  noticeClockJump();
  useConnection.setState({ offlineSinceMs: null });
  useDevice.setState({ clockOffsetMs: 0 });
});

it('shows a fee that the server agrees with as confirmed', () => {
  show(parkedFor(218 * HOUR_MS));
  expect(screen.getByTestId('fee-amount')).toHaveTextContent(/45.00/);
  expect(screen.getByTestId('fee-next')).toHaveTextContent(/60.00/);
  expect(screen.getByTestId('fee-check')).toHaveTextContent(/^Confirmed/);
});

it('counts the seconds of a confirmation only once the next is late', () => {
  show(parkedFor(218 * HOUR_MS));
  act(() => jest.advanceTimersByTime(14_000));
  expect(screen.getByTestId('fee-check')).toHaveTextContent('Confirmed by the server, just now');
  act(() => jest.advanceTimersByTime(6000));
  expect(screen.getByTestId('fee-check')).toHaveTextContent('Confirmed by the server, 20 s ago');
});

it('steps by itself, as an estimate, and asks the server again', () => {
  const { refetch } = show(parkedFor(192 * HOUR_MS - 1000));
  expect(screen.getByTestId('fee-amount')).toHaveTextContent(/\D0.00/);
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByTestId('fee-amount')).toHaveTextContent(/30.00/);
  expect(screen.getByTestId('fee-check')).toHaveTextContent(/^Estimate, checking/);
  expect(refetch).toHaveBeenCalled();
});

it("shows the server's amount where the two disagree", () => {
  const assignment = parkedFor(218 * HOUR_MS);
  show({ ...assignment, fee: { ...assignment.fee, amount: '75.00' } });
  expect(screen.getByTestId('fee-amount')).toHaveTextContent(/75.00/);
  expect(screen.getByTestId('fee-check')).toHaveTextContent(/^Server's figure/);
});

it('marks the fee as an estimate offline', () => {
  useConnection.setState({ offlineSinceMs: NOW });
  show(parkedFor(218 * HOUR_MS));
  expect(screen.getByTestId('fee-check')).toHaveTextContent(/^Estimate, offline since/);
});
