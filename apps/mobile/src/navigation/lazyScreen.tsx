import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { Screen, Skeleton } from '@/components/common';

export interface LazyScreen<Props> {
  Component: ComponentType<Props>;
  preload: () => Promise<unknown>;
}

/** A screen whose code loads apart. Unlike `React.lazy`, it can be loaded ahead, and retried. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): LazyScreen<Props> {
  let ready: { View: ComponentType<Props> } | undefined;
  const preload = async () => (ready ??= { View: await load() });

  function Pending(props: Props): ReactNode {
    const [state, setState] = useState<typeof ready | Error>(ready);
    useEffect(
      () => void preload().then(setState, () => setState(new Error('A screen did not load'))),
      []
    );
    if (state instanceof Error) throw state;
    return state ? (
      <state.View {...props} />
    ) : (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }

  function Component(props: Props): ReactNode {
    return (
      <ErrorBoundary title="Vena">
        <Pending {...props} />
      </ErrorBoundary>
    );
  }

  return { Component, preload };
}
