import { readFileSync } from 'node:fs';

import { wasRedirected } from '../../../domain/capture/cautions';
import { extracted } from '../../../test-utils/extraction';
import {
  allLinks,
  allText,
  expectNothingStored,
  onBothPlatforms,
} from '../../../test-utils/library';
import { describeWith, readTestJson, testDataPath } from '../../../test-utils/outside';
import { capture, pagePath, sha256Of, withPhoneAndServer } from '../../../test-utils/testPhone';
import { openCapture } from '../../library/openCapture';
import { openArchive } from '../../storage/openArchive';
import { verifyCapture } from '../../verify/verify';

const server = withPhoneAndServer();
const collapse = (text) => text?.replace(/\s+/g, ' ').trim() ?? null;

describeWith(['testdata'], 'real pages', () => {
  test.each(readTestJson('pages/expected.json'))('$file is stored as served', async (page) => {
    const served = readFileSync(testDataPath(`pages/${page.file}`));
    const url = server.serve(`/${page.file}`, served, { 'Content-Type': page.contentType });
    const archive = await openArchive();
    const id = await capture(archive, url);

    expect(server.requests).toHaveLength(1);
    expect(readFileSync(pagePath(id)).equals(served)).toBe(true);
    expect(await openCapture(archive, id)).toMatchObject({
      sha256: page.sha256,
      byteCount: page.byteCount,
      title: collapse(page.title),
    });
    const links = await allLinks(archive, id);
    expect(links).toHaveLength(page.linkCount);
    // The extraction's own test holds each link and its text against the browser's.
    expect(links).toMatchObject((await extracted(served, page.contentType, url)).links);
    if (page.allLinksSha256) {
      expect(sha256Of(links.map((link) => link.url).join('\n'))).toBe(page.allLinksSha256);
    }
    const text = collapse(await allText(archive, id));
    expect(page.phrases.filter((phrase) => !text.includes(collapse(phrase)))).toEqual([]);
    expect(page.absent.filter((phrase) => text.includes(phrase))).toEqual([]);
    expect(await verifyCapture(archive, id)).toBe('intact');
  });
});

function serveCase(responses) {
  for (const { path } of responses) {
    server.handle(path, (response, request) => {
      const { status, headers, bodyText, bodyBase64 } = responses.find(
        ({ when, ...each }) =>
          each.path === path &&
          (!when || new RegExp(when.matches).test(request.headers[when.header] ?? ''))
      );
      const asBytes = ([name, value]) => [name, Buffer.from(value).toString('latin1')];
      response.writeHead(status, Object.fromEntries(Object.entries(headers).map(asBytes)));
      response.end(bodyBase64 ? Buffer.from(bodyBase64, 'base64') : Buffer.from(bodyText));
    });
  }
}

describeWith(['testdata'], 'faults reported against similar apps', () => {
  const cases = readTestJson('cases.json').filter((each) => each.kind === 'http');
  const ending = (outcome) => cases.filter((each) => each.expected.outcome === outcome);

  onBothPlatforms(() => {
    test.each(ending('saved'))('$id is saved', async ({ input, expected }) => {
      const { outcome, encoding, note, otherwise, phrases, links, redirected, ...facts } = expected;
      serveCase(input.responses);
      const archive = await openArchive();
      const id = await capture(archive, input.url, { acceptWarnings: async () => false });

      const stored = await openCapture(archive, id);
      expect(stored).toMatchObject(facts);
      expect(sha256Of(readFileSync(pagePath(id)))).toBe(stored.sha256);
      expect(wasRedirected(stored)).toBe(redirected ?? false);
      expect(await allLinks(archive, id)).toMatchObject(links ?? []);
      for (const phrase of phrases ?? []) expect(await allText(archive, id)).toContain(phrase);
    });

    test.each(ending('failed'))('$id fails', async ({ input, expected }) => {
      serveCase(input.responses);
      const archive = await openArchive();

      await expect(capture(archive, input.url)).rejects.toThrow(expected.reason);
      const withCookies = server.requests.filter((request) => request.headers.cookie);
      expect(withCookies).toHaveLength(expected.cookieHeadersSent);
      await expectNothingStored(archive);
    });
  });
});
