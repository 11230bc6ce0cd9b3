import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDraft, useOnline } from '@/hooks';
import { openCoachSocket, type CoachListener, type CoachSocket } from '@/services/coachSocket';
import { DISCLAIMER } from '@vena/core/api';
import type { Exchange } from '@vena/core/coach';

export interface Coach {
  /** False offline, and from a failed connection until the next one works. */
  reachable: boolean;
  /** The exchange whose reply is arriving. */
  live: Exchange | null;
  /** Oldest first. They are kept on the device, so that nothing typed is lost. */
  unfinished: Exchange[];
  /** Why the server refused the last message. */
  problem: string | null;
  /** Pass an unfinished exchange's id to resend it. */
  ask: (text: string, id?: string) => void;
  stop: () => void;
  discardUnfinished: (id?: string) => void;
}

/** The live side of the conversation. Each reply that ends goes to `onDone`. */
export function useCoach(onDone: (exchange: Exchange) => void): Coach {
  const online = useOnline();
  const socket = useRef<CoachSocket>(null);
  // Frames arrive faster than React renders, so the handlers work on this copy.
  const arriving = useRef<Exchange>(null);
  const [live, setLive] = useState<Exchange | null>(null);
  const [connected, setConnected] = useState(true);
  const [problem, setProblem] = useState<string | null>(null);
  const [unfinished = [], saveUnfinished] = useDraft<Exchange[]>('coach.unfinished');

  const show = (exchange: Exchange | null): void => setLive((arriving.current = exchange));
  const discardUnfinished = (id?: string): void =>
    saveUnfinished(id ? unfinished.filter(exchange => exchange.id !== id) : null);

  function breakOff(): void {
    const broken = arriving.current;
    if (broken) saveUnfinished([...unfinished.filter(({ id }) => id !== broken.id), broken]);
    show(null);
  }

  const onFrame = useEffectEvent<CoachListener['onFrame']>(frame => {
    const { current } = arriving;
    if (frame.type === 'error') {
      setProblem(frame.message);
      breakOff();
    } else if (frame.type === 'done') {
      onDone(frame.exchange);
      discardUnfinished(frame.exchange.id);
      show(null);
    } else if (current && frame.text.trim() !== DISCLAIMER) {
      show({ ...current, reply: current.reply + frame.text });
    }
  });
  const onConnection = useEffectEvent((isUp: boolean) => {
    setConnected(isUp);
    if (!isUp) breakOff();
  });

  useEffect(() => {
    if (!online) return undefined;
    const opened = (socket.current = openCoachSocket({
      onFrame: frame => onFrame(frame),
      onConnection: isUp => onConnection(isUp),
    }));
    return () => {
      opened.close();
      onConnection(false);
    };
  }, [online]);

  function ask(question: string, id: string = randomUUID()): void {
    if (arriving.current) return;
    setProblem(null);
    show({
      id,
      question,
      createdAt: new Date().toISOString(),
      reply: '',
      status: 'unfinished',
      markers: [],
      sources: [],
      remembered: [],
      emergency: null,
    });
    socket.current?.ask(id, question);
  }

  return {
    reachable: online && connected,
    live,
    unfinished,
    problem,
    ask,
    stop: () => socket.current?.stop(),
    discardUnfinished,
  };
}
