import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lotkeeper/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { learnServerTime, noticeClockJump, onClockJump, readClocks, serverNow } from '@/services/serverClock';
import { useDevice } from '@/store/device';

const clocks = { serverMs: Date.parse('2027-01-06T10:00:00Z'), phoneAheadMs: 0, monotonicMs: 0 };
jest.spyOn(Date, 'now').mockImplementation(() => clocks.serverMs + clocks.phoneAheadMs);
jest.spyOn(performance, 'now').mockImplementation(() => clocks.monotonicMs);

const errorMs = () => serverNow() - clocks.serverMs;
const sleep = (ms) => (clocks.serverMs += ms);

function wait(ms) {
  sleep(ms);
  clocks.monotonicMs += ms;
}

function askServer(onTheWayBack = () => wait(100)) {
  const sent = readClocks();
  wait(100);
  const stampMs = clocks.serverMs;
  onTheWayBack();
  learnServerTime(stampMs, sent);
}

const jumped = jest.fn();
let stopListening;

function startWithPhoneAhead(ms) {
  clocks.phoneAheadMs = ms;
  noticeClockJump();
  useDevice.setState({ clockOffsetMs: 0 });
  askServer();
  jumped.mockClear();
}

beforeEach(() => void (stopListening = onClockJump(jumped)));
afterEach(() => void stopListening());

it.each([2 * HOUR_MS, -5 * MINUTE_MS, -3 * DAY_MS])("keeps the server's time on a phone %i ms ahead", (aheadMs) => {
  startWithPhoneAhead(aheadMs);
  wait(HOUR_MS);
  expect([noticeClockJump(), errorMs()]).toEqual([false, 0]);
});

it('is not shaken by a slow reply', () => {
  startWithPhoneAhead(HOUR_MS);
  askServer(() => wait(7000));
  expect(errorMs()).toBe(0);
});

it('undoes a clock that is set back, without the server', () => {
  startWithPhoneAhead(0);
  clocks.phoneAheadMs = -DAY_MS;
  expect([noticeClockJump(), errorMs()]).toEqual([true, 0]);
});

it('asks the server about a clock that is set forward', () => {
  startWithPhoneAhead(0);
  clocks.phoneAheadMs = DAY_MS;
  noticeClockJump();
  expect(jumped).toHaveBeenCalledTimes(1);
  askServer();
  expect(errorMs()).toBe(0);
});

it('keeps counting through a sleep, and ignores a reply that waited it out', () => {
  startWithPhoneAhead(2 * HOUR_MS);
  askServer(() => sleep(27 * HOUR_MS));
  expect(errorMs()).toBe(0);
  expect(jumped).toHaveBeenCalledTimes(1);
});

it('starts offline with the offset that it stored', async () => {
  startWithPhoneAhead(3 * DAY_MS);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useDevice.setState({ clockOffsetMs: 0 });
  await AsyncStorage.multiSet(stored);
  expect(errorMs()).toBe(3 * DAY_MS);
  await useDevice.persist.rehydrate();
  expect(errorMs()).toBe(0);
});
