import {
  captureOnScreen,
  count,
  find,
  launch,
  relaunch,
  share,
  shows,
  submit,
  tap,
} from '../../test-utils/app';
import { describeWith, readTestJson } from '../../test-utils/outside';
import { article } from '../../test-utils/server';
import { withPhoneAndServer } from '../../test-utils/testPhone';

const server = withPhoneAndServer();

beforeEach(() => launch());

test('a caution shows everywhere until it is dismissed, and then only in the report', async () => {
  await captureOnScreen(server.serve('/a', article('Tides')));
  await count('detail-caution', 0);
  await tap('back');
  await captureOnScreen(server.serve('/b', '<title>Just a moment...</title><script></script>'));
  await shows('detail-caution', /^This may be a bot check\./);
  await shows('detail-integrity', 'Intact');
  await tap('detail-menu', 'export-package');
  await shows('row-caution', 'May be a bot check');

  await tap('back', 'back', 'state', 'state-flagged');
  await count('capture-row', 1);
  await shows('row-caution', 'May be a bot check');
  await tap('capture-row', 'caution-dismiss');
  await count('detail-caution', 0);
  const [zip] = Object.values(await share('detail-menu', 'export-package', 'package-share'));
  expect(zip.toString()).toMatch(/may be a bot check\.[^<]* This caution was dismissed/);

  await relaunch();
  await count('capture-row', 2);
  await count('row-caution', 0);
});

describeWith(['testdata'], 'walls that other apps saved as the page', () => {
  async function submitCase(id) {
    const { input, expected } = readTestJson('cases-2.json').find((each) => each.id === id);
    const asked = [input.url, ...input.responses.flatMap(({ headers }) => headers.Location ?? [])];
    for (const { path, status, headers, bodyText } of input.responses) {
      const paths = asked.map((address) => address.replace('https://pages.test', ''));
      const served = path.endsWith('*') ? paths.find((p) => p.startsWith(path.slice(0, -1))) : path;
      server.serve(served, bodyText, headers, status);
    }
    await submit(input.url);
    return expected;
  }

  test.each([
    ['bot-check-200', /may be a bot check/],
    ['consent-wall', /may be a consent page/],
  ])('%s is saved with a caution', async (id, caution) => {
    const { sha256 } = await submitCase(id);
    await shows('detail-caution', caution);
    await shows('detail-sha256', sha256);
  });

  test('meta-refresh offers its destination, and requests it only on a tap', async () => {
    const { destination } = await submitCase('meta-refresh');
    await find('caution-capture');
    await shows('detail-caution', new RegExp(destination));
    expect(server.requests).toHaveLength(1);
    await tap('caution-capture');
    await shows('detail-title', 'Mooring guide');
    expect(server.requests).toHaveLength(2);
  });
});
