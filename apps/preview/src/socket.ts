import type { WebSocket } from 'ws';

import type { Tabs } from './tabs';
import { messageOf } from '../../mobile/src/support/errors';
import {
  pack,
  type PreviewCalls,
  type Question,
  unpack,
} from '../../mobile/src/support/previewProtocol';

/** Answers one tab's calls, each as soon as it is done. */
export function answerCalls(
  socket: WebSocket,
  calls: Omit<PreviewCalls, 'takeOver'>,
  tabs: Tabs,
  tab: string | null
): void {
  async function run({ name, args }: Question): Promise<unknown> {
    if (name === 'takeOver') return tabs.takeOver(tab);
    tabs.admit(tab);
    if (!Object.hasOwn(calls, name)) throw new Error('There is no such call.');
    return Reflect.apply(calls[name], undefined, args);
  }

  async function answer(message: Buffer): Promise<void> {
    const question = unpack<Question>(message);
    const outcome = await run(question).then(
      (result) => ({ result }),
      (error: unknown) => ({ error: messageOf(error) })
    );
    socket.send(pack({ id: question.id, ...outcome }));
  }

  const hangUp = (): void => socket.terminate();
  socket.on('message', (message: Buffer) => answer(message).catch(hangUp));
  socket.on('error', hangUp);
}
