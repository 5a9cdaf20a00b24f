import { addressInCaptureLink } from '../captureLink';

const ADDRESS = 'https://example.org/a%20b?q=1+2&url=x#top';

test.each([
  [`pagearchive://capture?url=${encodeURIComponent(ADDRESS)}`, ADDRESS],
  [`PageArchive:///capture/?from=mail&url=${encodeURIComponent(ADDRESS)}`, ADDRESS],
  [`pagearchive://capture?url=${ADDRESS}`, ADDRESS],
  ['pagearchive://capture', ''],
  ['pagearchive://captured?url=example.org', null],
  ['https://example.org/capture?url=example.org', null],
])('%s gives %j', (link, address) => {
  expect(addressInCaptureLink(link)).toBe(address);
});
