import { useState } from 'react';

import { messageOf } from '@/services/apiError';

export interface Task {
  /** Never throws: a failure lands in `problem`. */
  run: (work: () => Promise<unknown>) => Promise<void>;
  busy: boolean;
  problem: string | null;
}

/** The state of a button that does something slow outside a form. */
export function useTask(): Task {
  const [state, setState] = useState<Omit<Task, 'run'>>({ busy: false, problem: null });
  async function run(work: () => Promise<unknown>): Promise<void> {
    setState({ busy: true, problem: null });
    setState({ busy: false, problem: await work().then(() => null, messageOf) });
  }
  return { ...state, run };
}
