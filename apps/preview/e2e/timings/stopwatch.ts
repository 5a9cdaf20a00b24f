const FIRST_SIGN_TARGET_MS = 200;

/**
 * Runs in the page, so that the driver's own delay is left out. The clock starts at the last tap,
 * keystroke or chosen file, or else when the page began to load, and stops at a drawn frame.
 */
function watch({ testID, pattern }) {
  const drawn = () =>
    new Promise((done) => requestAnimationFrame(() => setTimeout(() => done(performance.now()))));
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const hasResult = () =>
    shown(testID ? `[data-testid="${testID}"]` : '[role="heading"]').some((node) =>
      new RegExp(pattern, 'i').test(node.textContent)
    );
  let [start, progress] = [0, undefined];
  const listening = new AbortController();
  for (const type of ['pointerup', 'input']) {
    const options = { capture: true, signal: listening.signal };
    addEventListener(type, (event) => (start = event.timeStamp), options);
  }
  window.timing = new Promise((done) => {
    const observer = new MutationObserver(async () => {
      if (start && shown('[role="progressbar"]').length > 0) progress ??= drawn();
      if (!hasResult()) return;
      observer.disconnect();
      listening.abort();
      const end = await drawn();
      done({ firstSign: ((await progress) ?? end) - start, result: end - start });
    });
    observer.observe(document, { subtree: true, childList: true, characterData: true });
  });
}

const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

export function stopwatchOn(page) {
  const runs = new Map();
  async function record(name, lessMs = 0) {
    const { firstSign, result } = await page.evaluate(() => window.timing);
    const run = { firstSign: firstSign - lessMs, result: result - lessMs };
    runs.set(name, [...(runs.get(name) ?? []), run]);
  }
  return {
    /** Times an action until that testID, or else a heading, shows text that matches the pattern. */
    async time(name, action, { testID, pattern = '', lessMs }) {
      await page.evaluate(watch, { testID, pattern });
      await action();
      await record(name, lessMs);
    },
    async timeLoading(name, address, testID, rounds) {
      await page.addInitScript(watch, { testID, pattern: '' });
      for (let round = 0; round < rounds; round++) {
        await page.goto(address);
        await record(name);
      }
    },
    /** Prints the medians, and gives the names of the waits that were too long. */
    report(withoutTarget) {
      const missed = [];
      console.log(`${''.padEnd(44)}first sign     result`);
      for (const [name, times] of runs) {
        const [firstSign, result] = ['firstSign', 'result'].map((kind) =>
          median(times.map((time) => time[kind]))
        );
        const isMiss = firstSign > FIRST_SIGN_TARGET_MS && name !== withoutTarget;
        if (isMiss) missed.push(name);
        const figures = [firstSign, result].map((ms) => `${ms.toFixed()} ms`.padStart(10));
        console.log(`${name.padEnd(44)}${figures.join(' ')}${isMiss ? '  MISS' : ''}`);
      }
      return missed;
    },
  };
}
