import { SERVER_URL } from '@/config';

import { getAccessToken } from './http';

const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;
/** Covers a network that blocks sockets, and what changes with the clock alone. */
const POLL_MS = 60_000;
const TOKEN_REFUSED = 1008;

function listen(onSignal: () => void): () => void {
  let socket: WebSocket | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function reconnect(refused?: string): void {
    if (!stopped)
      retry = setTimeout(
        () => void connect(refused),
        Math.min(FIRST_RETRY_MS * 2 ** failures++, LAST_RETRY_MS)
      );
  }

  async function connect(refused?: string): Promise<void> {
    const token = await getAccessToken(refused).catch(() => null);
    if (!token || stopped) return reconnect(refused);
    const opened = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/signals`);
    socket = opened;
    opened.onopen = () => opened.send(token);
    opened.onmessage = () => {
      failures = 0;
      onSignal();
    };
    opened.onclose = ({ code }) => reconnect(code === TOKEN_REFUSED ? token : undefined);
  }

  void connect();
  const poll = setInterval(onSignal, POLL_MS);
  return () => {
    stopped = true;
    clearTimeout(retry);
    clearInterval(poll);
    socket?.close();
  };
}

const watchers = new Set<() => void>();
let stopListening: (() => void) | undefined;

/** Calls back whenever the server may have news for this account. All watchers share one socket. */
export function watchSignals(watcher: () => void): () => void {
  watchers.add(watcher);
  stopListening ??= listen(() => watchers.forEach(each => each()));
  return () => {
    watchers.delete(watcher);
    if (watchers.size > 0) return;
    stopListening?.();
    stopListening = undefined;
  };
}
