import { answer, type CoachReply, type CoachRequest, type Turn } from '@vena/coach';
import type { Exchange } from '@vena/core/coach';
import { adviseOnEmergency, screenEmergency } from '@vena/core/safety';

import type { Scope } from '../access';
import { changeMemories, loadMemories } from '../memories';
import type { OpenedTests } from '../tests';
import { loadContext } from './context';
import { addExchange, findExchange, loadRecentExchanges, moveHorizon } from './exchanges';

/** Symptoms told longer ago than this are not added to a new message's. */
const SAME_EPISODE_MS = 60 * 60_000;

export interface Ask {
  id: string;
  text: string;
}

export interface Composed {
  /** As stored. It holds the built-in engine's whole reply, whatever happens next. */
  exchange: Exchange;
  /** What a language model may reword; null where the reply must stand as it is. */
  draft: { request: CoachRequest; reply: CoachReply } | null;
}

/**
 * Screens, answers and stores one message. It runs under the member's lock, so a memory deleted at
 * the same moment is either absent from the reply or puts the reply behind the horizon.
 */
export async function composeExchange(
  me: Scope,
  { id, text }: Ask,
  opened: OpenedTests
): Promise<Composed> {
  const memories = await loadMemories(me);
  const earlier = await findExchange(me, id, memories);
  if (earlier) return { exchange: earlier, draft: null };

  const recent = await loadRecentExchanges(me);
  const blank: Exchange = {
    id,
    createdAt: me.now.toISOString(),
    question: text,
    reply: '',
    status: 'finished',
    markers: [],
    sources: [],
    remembered: [],
    emergency: null,
  };

  const episode = recent.filter(
    ({ createdAt }) => me.now.getTime() - Date.parse(createdAt) < SAME_EPISODE_MS
  );
  const emergency = screenEmergency(
    text,
    episode.map(({ question }) => question)
  );
  if (emergency) {
    const advice = adviseOnEmergency(emergency, me.profile.country);
    const exchange = { ...blank, reply: advice.text, emergency: advice };
    await addExchange(me, exchange);
    return { exchange, draft: null };
  }

  const recentTurns = recent
    .filter(({ usable }) => usable)
    .flatMap(({ question, reply }): Turn[] => [
      { role: 'user', text: question },
      { role: 'assistant', text: reply },
    ]);
  const request = { text, member: await loadContext(me, memories, opened), recentTurns };
  const reply = answer(request);
  const { kept } = await changeMemories(me, { remember: reply.remember, forget: reply.forget });
  const exchange = {
    ...blank,
    reply: reply.text,
    markers: reply.markers,
    sources: reply.sources,
    remembered: kept,
  };
  await addExchange(me, exchange);
  // "Forget that I am vegan" names the fact too.
  if (reply.forget.length > reply.remember.length) await moveHorizon(me);
  return { exchange, draft: reply.fixed || reply.forget.length > 0 ? null : { request, reply } };
}
