import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';

import { run, unpack } from '../../../test-utils/exports';
import { check, fixture, newPhone } from '../../../test-utils/imports';
import { describeWith } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { withPhoneAndServer } from '../../../test-utils/testPhone';

withPhoneAndServer();

let archive;
beforeEach(async () => {
  archive = await newPhone();
});

describeWith(['unzip', 'zip', '7zz'], 'zipped again', () => {
  function again(zip, program, args) {
    writeFileSync(join(phone.root, 'sent.zip'), zip);
    const bag = unpack(join(phone.root, 'sent.zip'));
    mkdirSync(join(dirname(bag), 'outer'));
    renameSync(bag, join(dirname(bag), 'outer', basename(bag)));
    expect(run(program, [...args, 'again.zip', 'outer'], dirname(bag)).status).toBe(0);
    return readFileSync(join(dirname(bag), 'again.zip'));
  }

  test.each([
    ['zip', '-r -9'],
    ['zip', '-r -0 -D'],
    ['zip', '-r -fz'],
    ['zip', '-r -fd'],
    ['7zz', 'a -tzip -mx=9'],
  ])('by %s %s, a file gives the same verdict', async (program, args) => {
    for (const zip of [fixture('backup-0.2.0.zip'), fixture('package-0.1.0.zip')]) {
      const [first, second] = [zip, again(zip, program, args.split(' '))];
      const verdict = async (bytes) => {
        const { faults, tally } = await check(archive, bytes);
        return { faults: faults.toSorted(), tally };
      };
      expect(await verdict(second)).toEqual(await verdict(first));
    }
  });

  test.each([
    ['zip', '-r -P secret'],
    ['7zz', 'a -tzip -mem=AES256 -psecret'],
  ])('by %s %s, it is refused', async (program, args) => {
    const zip = again(fixture('package-0.1.0.zip'), program, args.split(' '));
    await expect(check(archive, zip)).rejects.toThrow(/password-protected/);
  });
});
