import { createClipboardService } from '@/features/clipboard/clipboard.service';
import { createContainer } from '@/lib/container';

import { createTestServices } from '../../support/testServices';

const PASSWORD = 'first-password';
const LINK = 'https://example.org/parcel';

let services;
let clipboard;
let service;
let stopService;

function createClipboard(platform) {
  const isAndroid = platform === 'android';
  return {
    canWriteInBackground: isAndroid,
    readsEmptyWithoutFocus: isAndroid,
    text: '',
    readText: jest.fn(async () => clipboard.text),
    async writeText(text) {
      clipboard.text = text;
    },
  };
}

function scheduleTimeout(callback, delayMs) {
  const timerId = setTimeout(callback, delayMs);
  return () => clearTimeout(timerId);
}

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const shiftClock = (seconds) => jest.setSystemTime(Date.now() + seconds * 1000);

async function setAppState(state) {
  services.appState.setState(state);
  await advanceSeconds(0);
}

async function launchApp() {
  service = createContainer(services).resolve(createClipboardService);
  stopService = service.start();
  await advanceSeconds(0);
}

async function launchAndCopy(platform) {
  jest.useFakeTimers();
  clipboard = createClipboard(platform);
  services = createTestServices({ backgroundTimer: { schedule: scheduleTimeout }, clipboard });
  await launchApp();
  await service.copySecret(PASSWORD);
}

afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (platform) => {
  beforeEach(() => launchAndCopy(platform));

  test('a copy is cleared after exactly 60 s', async () => {
    await advanceSeconds(59);
    expect(clipboard.text).toBe(PASSWORD);
    await advanceSeconds(1);
    expect(clipboard.text).toBe('');
  });

  test('a second copy restarts the timer', async () => {
    await advanceSeconds(45);
    await service.copySecret('second-password');
    await advanceSeconds(30);
    expect(clipboard.text).toBe('second-password');
    await advanceSeconds(30);
    expect(clipboard.text).toBe('');
  });

  test('text copied since is kept', async () => {
    clipboard.text = LINK;
    await advanceSeconds(60);
    expect(clipboard.text).toBe(LINK);
  });

  test.each([
    ['the password is cleared', PASSWORD, ''],
    ['a link copied elsewhere is kept', LINK, LINK],
  ])('%s on return from suspension', async (_, text, expectedText) => {
    await setAppState('background');
    clipboard.text = text;
    shiftClock(180);
    await setAppState('active');
    expect(clipboard.text).toBe(expectedText);
  });

  test('an overdue timer that fires before the app is active keeps a link', async () => {
    await setAppState('background');
    clipboard.text = LINK;
    shiftClock(10);
    await advanceSeconds(60);
    expect(clipboard.text).toBe(LINK);
  });

  test.each([20, 180])('a restart after %i s still clears the copy', async (elapsedSeconds) => {
    stopService();
    shiftClock(elapsedSeconds);
    await launchApp();
    await advanceSeconds(Math.max(0, 60 - elapsedSeconds));
    expect(clipboard.text).toBe('');
  });

  test('a clock set back by an hour does not postpone the clear', async () => {
    shiftClock(-3600);
    await advanceSeconds(60);
    expect(clipboard.text).toBe('');
  });

  test('a keystore write error does not prevent the clear', async () => {
    jest.spyOn(services.keystore, 'setItem').mockRejectedValue(new Error('Keystore unavailable'));
    await service.copySecret('second-password');
    await advanceSeconds(60);
    expect(clipboard.text).toBe('');
  });

  test('the stored record holds only a deadline, a salt and a digest', async () => {
    const { data } = JSON.parse(services.keystore.items.get('hookless.clipboardClear'));
    const digest = await services.crypto.hashSha256(data.salt + PASSWORD);
    expect(data).toEqual({ deadlineMs: Date.now() + 60_000, salt: expect.any(String), digest });
  });

  test('the stored record is removed by the clear', async () => {
    await advanceSeconds(60);
    expect(services.keystore.items.size).toBe(0);
  });

  test('the clipboard is read once, however often the app returns', async () => {
    await setAppState('active');
    await advanceSeconds(60);
    await setAppState('active');
    expect(clipboard.readText).toHaveBeenCalledTimes(1);
  });

  test.each([
    [PASSWORD, ''],
    [LINK, LINK],
  ])('clearPendingCopy turns %j into %j', async (text, expectedText) => {
    clipboard.text = text;
    await service.clearPendingCopy();
    expect(clipboard.text).toBe(expectedText);
  });

  test('clearPendingCopy resolves when the keystore throws', async () => {
    jest
      .spyOn(services.keystore, 'removeItem')
      .mockRejectedValue(new Error('Keystore unavailable'));
    await expect(service.clearPendingCopy()).resolves.toBeUndefined();
  });
});

test('Android clears in the background without reading', async () => {
  await launchAndCopy('android');
  await setAppState('background');
  await advanceSeconds(60);
  expect(clipboard.text).toBe('');
  expect(clipboard.readText).not.toHaveBeenCalled();
});

test('Android reads again once the window has focus', async () => {
  await launchAndCopy('android');
  clipboard.readText.mockResolvedValueOnce('').mockResolvedValueOnce('');
  await advanceSeconds(62);
  expect(clipboard.text).toBe('');
});

test('Android stops reading a clipboard that stays empty', async () => {
  await launchAndCopy('android');
  clipboard.text = '';
  await advanceSeconds(91);
  expect(jest.getTimerCount()).toBe(0);
});

test('Android clears on the next return if the window never got focus', async () => {
  await launchAndCopy('android');
  clipboard.readText.mockResolvedValue('');
  await advanceSeconds(120);
  clipboard.readText.mockResolvedValue(PASSWORD);
  await setAppState('active');
  expect(clipboard.text).toBe('');
});

test('clearPendingCopy clears an Android clipboard that cannot be read', async () => {
  await launchAndCopy('android');
  clipboard.readText.mockResolvedValue('');
  await service.clearPendingCopy();
  expect(clipboard.text).toBe('');
});

test('iOS does not repeat a paste prompt that was refused', async () => {
  await launchAndCopy('ios');
  clipboard.readText.mockResolvedValue('');
  await advanceSeconds(120);
  await setAppState('active');
  expect(clipboard.readText).toHaveBeenCalledTimes(1);
});
