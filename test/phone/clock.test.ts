import { NativeModules } from 'react-native';

import { createClock } from '../../native/clock';
import { createFakeLifecycle } from './support/fakes';

const { RollwaveClock } = NativeModules;

function setMonotonicTime(timeMs: number) {
  RollwaveClock.getMonotonicTime = () => timeMs;
}

function startTimer(delayMs: number) {
  setMonotonicTime(0);
  const lifecycle = createFakeLifecycle();
  const callback = jest.fn();
  const cancelTimer = createClock(lifecycle).setTimer(callback, delayMs);
  return { lifecycle, callback, cancelTimer };
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a timer fires once, at its deadline', () => {
  const { lifecycle, callback } = startTimer(1000);

  setMonotonicTime(1000);
  jest.advanceTimersByTime(1000);
  lifecycle.setForeground(false);
  jest.runAllTimers();

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a timeout that expires early is rescheduled for the deadline', () => {
  const { callback } = startTimer(1000);

  setMonotonicTime(400);
  jest.advanceTimersByTime(1000);
  expect(callback).not.toHaveBeenCalled();

  setMonotonicTime(1000);
  jest.advanceTimersByTime(600);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('a deadline that passed during sleep fires on return to the foreground', () => {
  const { lifecycle, callback } = startTimer(150_000);

  lifecycle.setForeground(false);
  setMonotonicTime(200_000);
  lifecycle.setForeground(true);
  jest.advanceTimersByTime(0);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('a lifecycle change does not reschedule a cancelled timer', () => {
  const { lifecycle, cancelTimer } = startTimer(1000);

  cancelTimer();
  lifecycle.setForeground(false);

  expect(jest.getTimerCount()).toBe(0);
});

test('the boot id is constant within a launch', () => {
  const clock = createClock(createFakeLifecycle());

  RollwaveClock.getBootId.mockReturnValue('boot-2');

  expect(clock.getBootId()).toBe('boot-1');
});
