import { EventEmitter } from 'node:events';

import type { FastifyInstance } from 'fastify';

import { holdSocket, openScope, type Scope } from '../access';
import { verifyAccessToken } from '../auth';
import type { Services } from '../services';

const SIGN_IN_MS = 10_000;
/** An access token's lifetime: the client then connects again, which proves its sign-in anew. */
const LIFETIME_MS = 15 * 60_000;
const POLICY_VIOLATION = 1008;

const hubs = new WeakMap<Services, EventEmitter>();

/** Once the scope's write commits, tells the open apps of an account id or a staff role to look again. */
export function signal(cause: Scope, audience: string): void {
  cause.afterCommit(() => void hubs.get(cause.services)?.emit(audience));
}

/**
 * The client's first frame is its access token. Every frame back is the word "changed" and holds no
 * data, so a lost one costs only time. The first comes at once, to cover what was missed.
 */
export function serveSignals(app: FastifyInstance, services: Services): void {
  const hub = new EventEmitter().setMaxListeners(0);
  hubs.set(services, hub);
  app.get('/signals', { websocket: true, config: { access: 'public' } }, socket => {
    const refuse = (): void => socket.close(POLICY_VIOLATION);
    const send = (): void => socket.send('changed');
    let timer = setTimeout(refuse, SIGN_IN_MS);
    socket.on('close', () => clearTimeout(timer));

    async function subscribe(token: string): Promise<void> {
      const caller = await verifyAccessToken(services, token);
      const me = await openScope(services, caller);
      holdSocket(services, caller, socket);
      if (socket.readyState !== socket.OPEN) return;
      const audience = me.role === 'member' ? me.id : me.role;
      clearTimeout(timer);
      timer = setTimeout(() => socket.close(), LIFETIME_MS);
      hub.on(audience, send);
      socket.on('close', () => hub.off(audience, send));
      send();
    }
    socket.once('message', (frame: Buffer) => void subscribe(frame.toString()).catch(refuse));
  });
}
