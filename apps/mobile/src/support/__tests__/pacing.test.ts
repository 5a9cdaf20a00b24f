import { inAndroidBackground } from '../../test-utils/phone/timers';
import { Cancelled, createPause } from '../pacing';

test('a pause throws once its signal is aborted', async () => {
  const controller = new AbortController();
  const pause = createPause(controller.signal);
  await expect(pause()).resolves.toBeUndefined();
  controller.abort();
  await expect(pause()).rejects.toBeInstanceOf(Cancelled);
});

test('a timer runs during long paced work', async () => {
  let ticked = false;
  setTimeout(() => (ticked = true), 0);
  const pause = createPause();
  const end = Date.now() + 100;
  while (Date.now() < end) await pause();
  expect(ticked).toBe(true);
});

test('paced work goes on in the background on Android, and lets other tasks run', async () => {
  let otherTaskRan = false;
  await inAndroidBackground(async () => {
    setImmediate(() => (otherTaskRan = true));
    const pause = createPause();
    const end = Date.now() + 100;
    while (Date.now() < end) await pause();
  });
  expect(otherTaskRan).toBe(true);
}, 5000);
