import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { withCrashWorker } from '../../../test-utils/crashes';
import { everything, fixture, importZip, newPhone } from '../../../test-utils/imports';
import { relaunch } from '../../../test-utils/library';
import { seeded } from '../../../test-utils/outside';
import { phone } from '../../../test-utils/phone/state';
import { resetPhone, withPhoneAndServer } from '../../../test-utils/testPhone';

withPhoneAndServer();
const worker = withCrashWorker();

/** About as many as importing the fixture takes, from its check to its last row. */
const STEPS = 90;

const withoutTimes = ({ captures }) =>
  Object.fromEntries(
    Object.entries(captures).map(([key, { events, ...rest }]) => [key, [events.length, rest]])
  );

test('fuzz: a kill leaves each capture whole or absent, and a second run finishes', async () => {
  const zip = fixture('backup-0.2.0.zip');
  const path = join(worker.folder, 'backup.zip');
  writeFileSync(path, zip);
  const undisturbed = await newPhone();
  await importZip(undisturbed, zip);
  const whole = withoutTimes(await everything(undisturbed));

  const countsLeft = new Set();
  const killAt = fc.asyncProperty(fc.integer({ min: 1, max: STEPS }), async (dieAt) => {
    resetPhone();
    await worker.run({ task: 'import', url: `file://${path}`, root: phone.root, dieAt });
    const archive = await relaunch();
    const left = withoutTimes(await everything(archive));
    expect(whole).toMatchObject(left);
    countsLeft.add(Object.keys(left).length);
    await importZip(archive, zip);
    expect(withoutTimes(await everything(archive))).toEqual(whole);
  });
  await fc.assert(killAt, { ...seeded(15), endOnFailure: true });
  expect([...countsLeft]).toEqual(expect.arrayContaining([0, 4]));
}, 300_000);
