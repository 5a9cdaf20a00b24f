/** The app as a process that can be killed. `crashes.ts` bundles it and reads what it reports. */
import { cpSync, writeSync } from 'node:fs';
import { join } from 'node:path';

import { phone } from './phone/state';
import { capture } from './testPhone';
import { UNWATCHED } from './unwatched';
import { saveNotes } from '../application/annotations/annotate';
import { exportCapture } from '../application/exports/exportCapture';
import { exportPackage, planPackage } from '../application/exports/exportPackage';
import { checkFile } from '../application/imports/checkFile';
import { importFile } from '../application/imports/importFile';
import { deleteCaptures } from '../application/library/deleteCaptures';
import { openArchive } from '../application/storage/openArchive';
import { verifyAll } from '../application/verify/verify';
import { openOutsideFile } from '../device/pickFile';

const { task, url, id, dieAt, announceAt, copiesIn, copiesEveryStep, catchesUp, ...settings } =
  JSON.parse(process.argv[2]);
const report = (...words) => writeSync(1, `${words.join(' ')}\n`);

function countSteps() {
  let steps = 0;
  phone.beforeStep = (step, subject) => {
    // A kill before a read leaves what a kill before the next write does.
    if (['read', 'digest'].includes(step) || /^\s*(SELECT|PRAGMA)/.test(subject)) return;
    if (++steps === dieAt) process.kill(process.pid, 'SIGKILL');
    if (steps === announceAt) report('now');
    if (!copiesEveryStep) return;
    cpSync(phone.root, join(copiesIn, String(steps)), { recursive: true });
    report('copied', steps);
  };
}

const TASKS = {
  async capture(archive) {
    const saved = await capture(archive, url);
    report('saved', saved);
    return saved;
  },
  async delete(archive, which = id) {
    report('deleting', which);
    await deleteCaptures(archive, [which]);
    report('deleted', which);
  },
  async note(archive) {
    await saveNotes(archive, id, `Note on ${id}`);
    report('noted', id);
  },
  async export(archive, which = id) {
    await exportCapture(archive, which, 'both', true);
    const captures = await planPackage(archive, { id: which });
    await exportPackage(archive, captures, { notes: true, tags: true, collectedBy: '' }, UNWATCHED);
  },
  async import(archive) {
    const zip = await openOutsideFile({ uri: url, isCopy: false });
    await importFile(archive, zip, await checkFile(archive, zip, UNWATCHED), UNWATCHED);
  },
  async everything(archive) {
    for (;;) {
      const saved = await TASKS.capture(archive);
      await saveNotes(archive, saved, `Note on ${saved}`);
      report('noted', saved);
      await TASKS.export(archive, saved);
      await verifyAll(archive, UNWATCHED.signal, UNWATCHED.onProgress);
      const [oldest, , third] = await archive.withStore(({ listings }) =>
        listings.ids({ sort: 'oldest' })
      );
      if (third) await TASKS.delete(archive, oldest);
    }
  },
};

async function main() {
  Object.assign(phone, settings);
  if (task === 'open' || task === 'everything') countSteps();
  const archive = await openArchive();
  if (task === 'open') return catchesUp && archive.catchUp();
  await archive.catchUp();
  if (task !== 'everything') countSteps();
  await TASKS[task](archive);
}

void main();
