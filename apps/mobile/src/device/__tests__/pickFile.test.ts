import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { cachedFiles } from '../../test-utils/exports';
import { withLifecycle } from '../../test-utils/lifecycle';
import { phone } from '../../test-utils/phone/state';
import { withPhoneAndServer } from '../../test-utils/testPhone';
import { files } from '../files';
import { watchIncoming } from '../incoming';
import { openOutsideFile, pickFile } from '../pickFile';

withPhoneAndServer();
withLifecycle();
afterEach(() => jest.restoreAllMocks());

test.each([
  ["iOS's copy", 'ios', 'file://', false],
  ["Android's document", 'android', 'content://provider', true],
  ["Android's pipe", 'android', 'content://pipe', true],
])('%s is read by ranges, and leaves no copy', async (_, os, scheme, remains) => {
  jest.replaceProperty(Platform, 'OS', os);
  mkdirSync(join(phone.root, 'cache'));
  const path = join(phone.root, 'sent file.zip');
  writeFileSync(path, '0123456789');
  phone.pickedFile = scheme + encodeURI(path);

  const file = await openOutsideFile(await pickFile());
  const ranges = await Promise.all([file.read(6, 2), file.read(1, 3), file.read(8, 9)]);
  await file.close();
  expect(file.size).toBe(10);
  expect(ranges.map((bytes) => Buffer.from(bytes).toString())).toEqual(['67', '123', '89']);
  expect([existsSync(path), cachedFiles()]).toEqual([remains, []]);
});

test("a pipe's copy that a kill cut short is removed at the next launch", async () => {
  mkdirSync(join(phone.root, 'cache'));
  const path = join(phone.root, 'backup.zip');
  writeFileSync(path, '0123456789');
  const killed = Promise.withResolvers();
  jest.spyOn(File.prototype, 'copy').mockImplementation((target) => {
    killed.resolve(writeFileSync(target.path, '01234'));
    return new Promise(() => {});
  });
  void openOutsideFile({ uri: `content://pipe${encodeURI(path)}`, isCopy: false });
  await killed.promise;
  expect(cachedFiles()).toHaveLength(1);

  const removals = jest.spyOn(files, 'remove');
  const stopWatching = watchIncoming(() => {});
  await setImmediate();
  await Promise.all(removals.mock.results.map(({ value }) => value));
  stopWatching();
  expect(cachedFiles()).toEqual([]);
});

test('cancelling picks nothing', async () => {
  phone.pickedFile = undefined;
  expect(await pickFile()).toBeNull();
});
