import type { WebSocket } from '@fastify/websocket';

import type { Services } from '../services';
import type { Caller } from './open';

const POLICY_VIOLATION = 1008;
const held = new WeakMap<Services, Map<WebSocket, string>>();

/** Ties a socket to its sign-in, so that it does not outlive it. */
export function holdSocket(services: Services, { signInId }: Caller, socket: WebSocket): void {
  if (socket.readyState !== socket.OPEN) return;
  const sockets = held.get(services) ?? new Map<WebSocket, string>();
  if (!sockets.has(socket)) socket.once('close', () => sockets.delete(socket));
  held.set(services, sockets.set(socket, signInId));
}

export async function closeEndedSockets(services: Services): Promise<void> {
  const sockets = [...(held.get(services) ?? [])];
  if (sockets.length === 0) return;
  const rows = await services.unrestricted
    .selectFrom('signIns')
    .select('id')
    .where(eb => eb('id', '=', eb.fn.any(eb.val(sockets.map(([, id]) => id)))))
    .execute();
  const standing = new Set(rows.map(row => row.id));
  for (const [socket, id] of sockets) if (!standing.has(id)) socket.close(POLICY_VIOLATION);
}
