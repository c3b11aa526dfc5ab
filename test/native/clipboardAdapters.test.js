import { setStringAsync } from 'expo-clipboard';

import { backgroundTimer } from '@/services/backgroundTimer';
import { clipboard } from '@/services/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

const worklets = jest.requireMock('react-native-worklets');
const createWorkletRuntime = jest.spyOn(worklets, 'createWorkletRuntime');
const scheduleOnRuntime = jest
  .spyOn(worklets, 'scheduleOnRuntime')
  .mockImplementation((runtime, worklet, ...args) => worklet(...args));

describe('clipboard', () => {
  test('rejects when the library reports a failed write', async () => {
    setStringAsync.mockResolvedValue(false);
    await expect(clipboard.writeText('text')).rejects.toThrow('returned false');
  });

  test('does not claim a background clear on iOS', () => {
    expect(clipboard.canWriteInBackground).toBe(false);
  });
});

describe('backgroundTimer', () => {
  let callback;
  let cancelTimer;

  beforeEach(() => {
    jest.useFakeTimers();
    callback = jest.fn();
    cancelTimer = backgroundTimer.schedule(callback, 60_000);
  });

  afterEach(() => jest.useRealTimers());

  test('hands the runtime a compiled worklet', () => {
    const [, worklet] = scheduleOnRuntime.mock.lastCall;
    expect(worklet).toHaveProperty('__workletHash');
  });

  test('calls back once after the delay', async () => {
    await jest.advanceTimersByTimeAsync(59_999);
    expect(callback).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  test('does not call back once canceled', async () => {
    cancelTimer();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(callback).not.toHaveBeenCalled();
  });

  test('creates one runtime for all timers', () => {
    backgroundTimer.schedule(callback, 1000);
    expect(createWorkletRuntime).toHaveBeenCalledTimes(1);
  });
});
