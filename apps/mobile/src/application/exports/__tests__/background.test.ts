import { EVERYTHING, makePackage } from '../../../test-utils/exports';
import { inAndroidBackground } from '../../../test-utils/phone/timers';
import { saveWithoutRequest } from '../../../test-utils/saveWithoutRequest';
import { article } from '../../../test-utils/server';
import { withPhoneAndServer } from '../../../test-utils/testPhone';
import { openArchive } from '../../storage/openArchive';

withPhoneAndServer();
afterEach(() => jest.restoreAllMocks());

test('a page is saved and packed behind another app on Android, where no timer fires', async () => {
  const archive = await openArchive();
  // On so slow a phone, every pause yields.
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (now += 100));

  const { json } = await inAndroidBackground(async () => {
    await saveWithoutRequest(archive, 'https://pages.test/a', article('Tides'));
    return makePackage(archive, EVERYTHING);
  });
  expect(json('provenance.json')).toMatchObject({ title: 'Tides', integrity: 'intact' });
}, 15_000);
