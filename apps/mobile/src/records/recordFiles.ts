import { detailsPath, keptTextPath, nameIn, SET_ASIDE } from './paths';
import type { Content } from '../domain/capture/content';
import type { Details } from '../domain/capture/details';
import { readDetails, writeDetails } from '../domain/formats/details';
import { readKeptText, writeKeptText } from '../domain/formats/keptText';
import { type Bytes, fromUtf8 } from '../support/bytes';
import { type AppPath, type FileStore, writeFile } from '../support/files';

/** The files beside a capture's page and receipt, which unlike those two can change. */
export class RecordFiles {
  constructor(private readonly files: FileStore) {}

  /** Null if the file is absent, unreadable, damaged or another capture's. */
  async readDetails(id: string, revision: number): Promise<Details | null> {
    const details = await this.read(detailsPath(id, revision), readDetails);
    return details?.id === id ? details : null;
  }

  /** Far quicker than reading the details, where all that matters is that nothing is amiss. */
  async hasFingerprint({ id, fingerprint }: Details, revision: number): Promise<boolean> {
    const text = await this.read(detailsPath(id, revision), fromUtf8);
    return text?.includes(`"fingerprint": "${fingerprint}"`) ?? false;
  }

  writeDetails(details: Details, revision: number): Promise<void> {
    return this.write(detailsPath(details.id, revision), writeDetails(details));
  }

  readKeptText(id: string): Promise<Content | null> {
    return this.read(keptTextPath(id), readKeptText);
  }

  writeKeptText(id: string, content: Content): Promise<void> {
    return this.write(keptTextPath(id), writeKeptText(content));
  }

  /** Moves a file to where Settings lists it, under a name that no earlier one has. */
  async setAside(path: AppPath): Promise<void> {
    for (let number = 1; ; number++) {
      const target: AppPath = `${SET_ASIDE}/${nameIn(path).replace('.', `.${number}.`)}`;
      if (!(await this.files.exists(target))) return this.files.move(path, target);
    }
  }

  private async read<Value>(
    path: AppPath,
    parse: (bytes: Bytes) => Value | null
  ): Promise<Value | null> {
    const bytes = await this.files.read(path).catch(() => null);
    return bytes && parse(bytes);
  }

  /** Takes the place of what an earlier try left, and leaves nothing if it fails itself. */
  private async write(path: AppPath, bytes: Bytes): Promise<void> {
    await this.files.remove(path);
    await writeFile(this.files, path, bytes).catch(async (error: unknown) => {
      await this.files.remove(path);
      throw error;
    });
  }
}
