import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Progress } from '../../application/archive';
import { checkFile, type FileCheck } from '../../application/imports/checkFile';
import { openOutsideFile, type OutsideFile } from '../../application/imports/chooseFile';
import { importFile, type ImportSummary } from '../../application/imports/importFile';
import { messageOf } from '../../support/errors';
import { Cancelled } from '../../support/pacing';
import type { RangeReader } from '../../support/ranges';
import { useArchive } from '../shared/archiveContext';
import { type Job, useJob } from '../shared/useJob';
import { useStopGuard } from '../shared/useStopGuard';

export type Import = Readonly<{
  /** Why the file cannot be opened. */
  refusal: string | null;
  check: FileCheck | null;
  summary: ImportSummary | null;
  checking: Job<Progress>;
  importing: Job<Progress>;
  confirm(): void;
}>;

/** Checks a file at once, and keeps it open for an import until the screen closes. */
export function useImport(file: OutsideFile): Import {
  const archive = useArchive();
  const opened = useRef<Promise<RangeReader>>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [check, setCheck] = useState<FileCheck | null>(null);
  const [summary, setSummary] = useState<ImportSummary | null>(null);
  const checking = useJob<Progress>((error) => {
    if (!(error instanceof Cancelled)) setRefusal(messageOf(error));
  });
  const importing = useJob<Progress>('Nothing was imported');
  useStopGuard(
    importing.running,
    'Stop the import?',
    'What has been imported so far stays. Import the file again to finish.'
  );

  const startCheck = useEffectEvent((zip: Promise<RangeReader>) =>
    checking.start(async (signal, onProgress) =>
      setCheck(await checkFile(archive, await zip, { signal, onProgress }))
    )
  );
  useEffect(() => {
    const zip = openOutsideFile(file).catch((cause: unknown) => {
      throw new Error(`The file could not be read: ${messageOf(cause)}`, { cause });
    });
    opened.current = zip;
    startCheck(zip);
    return () => void zip.then((reader) => reader.close()).catch(() => undefined);
  }, [file]);

  const confirm = (): void =>
    importing.start(async (signal, onProgress) => {
      const zip = await opened.current;
      if (zip && check) setSummary(await importFile(archive, zip, check, { signal, onProgress }));
    });

  return { refusal, check, summary, checking, importing, confirm };
}
