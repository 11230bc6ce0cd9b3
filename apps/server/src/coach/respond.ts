import type { LanguageModel } from '@vena/coach/model';
import { DISCLAIMER } from '@vena/core/api';
import type { ServerFrame } from '@vena/core/coach';

import { writeAs, type Caller } from '../access';
import type { Services } from '../services';
import type { OpenedTests } from '../tests';
import { composeExchange, type Ask } from './compose';
import { updateExchange } from './exchanges';

export const STOPPED = 'stopped';

export interface Channel {
  send: (frame: ServerFrame) => void;
  /** Aborted with `STOPPED` by the member, and with any other reason when the socket closes. */
  signal: AbortSignal;
  /** Lives as long as the socket: interpreting a long history is most of a reply's time. */
  opened: OpenedTests;
}

/** Streams the reply to one message. Whatever the client misses, asking again with the same id replays it. */
export async function respond(
  services: Services,
  model: LanguageModel | null,
  caller: Caller,
  ask: Ask,
  { send, signal, opened }: Channel
): Promise<void> {
  const composed = await writeAs(services, caller, me => composeExchange(me, ask, opened));
  let { exchange } = composed;

  if (model && composed.draft) {
    let reply = '';
    const onFallback = (reason: string): void =>
      services.log.warn({ reason }, 'the built-in answer took over');
    for await (const text of model.reword(composed.draft.request, composed.draft.reply, {
      signal,
      onFallback,
    })) {
      reply += text;
      send({ type: 'delta', text });
    }
    // After a dropped connection the stored built-in reply stays, as the whole answer for a resend.
    if (signal.aborted && signal.reason !== STOPPED) return;
    exchange = { ...exchange, reply, status: signal.aborted ? 'stopped' : 'finished' };
    await writeAs(services, caller, me => updateExchange(me, exchange));
  } else {
    for (const text of exchange.reply.split(/(?<=\n\n)/)) send({ type: 'delta', text });
  }
  send({ type: 'delta', text: `\n\n${DISCLAIMER}` });
  send({ type: 'done', messageId: exchange.id, emergency: exchange.emergency !== null, exchange });
}
