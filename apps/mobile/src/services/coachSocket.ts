import { SERVER_URL } from '@/config';
import type { ClientFrame, ServerFrame } from '@vena/core/coach';

import { call, getAccessToken } from './http';

const RETRY_MS = [500, 1000, 2000, 5000];
/** A phone that loses its network is not always told. Longer than a language model may take. */
const SILENCE_MS = 150_000;

export interface CoachListener {
  onFrame: (frame: Exclude<ServerFrame, { type: 'ready' }>) => void;
  onConnection: (connected: boolean) => void;
}

export interface CoachSocket {
  /** Sent at once, or as soon as the socket has signed in. */
  ask: (id: string, text: string) => void;
  stop: () => void;
  close: () => void;
}

/** Keeps a signed-in socket to the coach open until it is closed, reconnecting as needed. */
export function openCoachSocket({ onFrame, onConnection }: CoachListener): CoachSocket {
  let socket: WebSocket | undefined;
  let ready = false;
  let unanswered: ClientFrame | null = null;
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const send = (frame: ClientFrame): void => socket?.send(JSON.stringify(frame));

  function release(): void {
    clearTimeout(timer);
    ready = false;
    if (socket) socket.onopen = socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = undefined;
  }

  function drop(): void {
    release();
    unanswered = null;
    onConnection(false);
    timer = setTimeout(connect, RETRY_MS[Math.min(failures++, RETRY_MS.length - 1)]);
  }

  function watch(): void {
    clearTimeout(timer);
    if (unanswered) timer = setTimeout(drop, SILENCE_MS);
  }

  function receive(frame: ServerFrame): void {
    if (frame.type === 'ready') {
      ready = true;
      failures = 0;
      onConnection(true);
      if (unanswered) send(unanswered);
    } else if (frame.type === 'error' && frame.code === 'signed_out') {
      if (failures++ > 0) return drop();
      release();
      return connect();
    } else {
      if (frame.type !== 'delta') unanswered = null;
      onFrame(frame);
    }
    watch();
  }

  async function signIn(opened: WebSocket): Promise<void> {
    // After any failure an ordinary call goes first: it renews an expired token, or signs out.
    if (failures > 0) await call({ url: '/me' });
    const token = await getAccessToken();
    if (socket === opened) send({ type: 'auth', token });
  }

  function connect(): void {
    const opened = (socket = new WebSocket(`${SERVER_URL.replace(/^http/, 'ws')}/coach`));
    opened.onopen = () => void signIn(opened).catch(() => socket === opened && drop());
    opened.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerFrame);
    opened.onclose = drop;
  }

  connect();
  return {
    ask(id, text) {
      unanswered = { type: 'ask', id, text };
      if (!ready) return;
      send(unanswered);
      watch();
    },
    stop: () => (ready ? send({ type: 'stop' }) : undefined),
    close: release,
  };
}
