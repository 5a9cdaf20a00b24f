import { File } from 'expo-file-system';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';

import { files } from './files';
import { newId } from './hashing';
import { COPIES, inItsFolder } from './nativePaths';
import type { Incoming, OutsideFile } from './types';
import { createQueue } from '../support/queue';

/** Clearing a share deletes iOS's copy of its file, so that is moved out first. */
async function keep(uri: string): Promise<OutsideFile> {
  if (Platform.OS !== 'ios') return { uri, isCopy: false };
  const kept = inItsFolder(`${COPIES}/${newId()}.zip`);
  // If the move fails, so does opening the file, on a screen that can say so.
  await new File(uri).move(kept).catch(() => undefined);
  return { uri: kept.uri, isCopy: true };
}

/** iOS may hand over several things at once, such as a page's address, its title and its PDF. */
async function interpret(payloads: readonly SharePayload[]): Promise<Incoming> {
  const [urls, texts] = ['url', 'text'].map((type) =>
    payloads.filter(({ shareType }) => shareType === type)
  );
  const words = (urls?.length ? urls : texts) ?? [];
  const file = payloads.find(({ shareType }) => shareType !== 'url' && shareType !== 'text');
  if (file && (words.length === 0 || file.mimeType?.includes('zip')))
    return { file: await keep(file.value) };
  return { text: words.map(({ value }) => value).join('\n') };
}

/** Reports each link and share that opens the app or arrives later, once. Returns how to stop. */
export function watchIncoming(onIncoming: (incoming: Incoming) => void): () => void {
  // One share is announced several times: at launch, by a link and by the app becoming active.
  const inTurn = createQueue();
  const takeShare = (): void =>
    void inTurn(async () => {
      const payloads = getSharedPayloads();
      if (payloads.length === 0) return;
      onIncoming(await interpret(payloads).finally(clearSharedPayloads));
    });
  const takeLink = (link: string | null | undefined): void => {
    if (link) onIncoming({ link });
    takeShare();
  };

  // An earlier launch may have ended before it opened a file.
  void inTurn(() => files.remove(COPIES));
  void Linking.getInitialURL().then(takeLink);
  const subscriptions = [
    Linking.addEventListener('url', ({ url }) => takeLink(url)),
    AppState.addEventListener('change', (state) => state === 'active' && takeShare()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
