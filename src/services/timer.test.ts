import { createTimer } from './timer';

// Every wait is reached at once, before JavaScript can replace or cancel it.
jest.mock('../../modules/monotonic-timer', () => ({
  MonotonicTimerModule: { waitUntil: () => Promise.resolve(true), cancelWait: () => {} },
}));

it('calls only the callback that was scheduled last', async () => {
  const timer = createTimer();
  const calls = [];
  timer.schedule(100, () => calls.push('first'));
  timer.schedule(200, () => calls.push('second'));
  await Promise.resolve();
  expect(calls).toEqual(['second']);
});

it('drops a callback whose wait was reached just before cancel', async () => {
  const timer = createTimer();
  const callback = jest.fn();
  timer.schedule(100, callback);
  timer.cancel();
  await Promise.resolve();
  expect(callback).not.toHaveBeenCalled();
});
