import type { ReactNode } from 'react';

import { Button, EmptyState, Skeleton, Text } from '@/components/common';
import { useAppSelector, useOnline, type ResourceState } from '@/hooks';
import { dayIn, formatDay } from '@vena/core/dates';

interface LoadedProps<Data> {
  state: ResourceState<Data>;
  children: (data: Data) => ReactNode;
  /** The heights of the cards to come. */
  skeleton?: number[];
}

function CopyAge({ fetchedAt }: { fetchedAt: number }): ReactNode {
  const timeZone = useAppSelector(state => state.session.account?.timeZone ?? null);
  const at = new Date(fetchedAt);
  const time = at.toLocaleTimeString('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    timeZone: timeZone ?? 'UTC',
  });
  return (
    <Text
      type="caption"
      tone="muted"
    >{`Saved copy from ${formatDay(dayIn(timeZone, at))}, ${time}`}</Text>
  );
}

/** A resource's data, with its age if it could not be refreshed; else its skeleton or its error. */
export function Loaded<Data>({
  state: { data, error, fetchedAt, refresh },
  children,
  skeleton,
}: LoadedProps<Data>): ReactNode {
  const online = useOnline();
  if (data !== undefined) {
    return (
      <>
        {(error ?? !online) && fetchedAt ? <CopyAge fetchedAt={fetchedAt} /> : null}
        {children(data)}
      </>
    );
  }
  if (!error) return <Skeleton heights={skeleton} />;
  return (
    <EmptyState
      icon={online ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={online ? 'This could not be loaded' : 'Not on this device yet'}
      text={error}
    >
      <Button kind="secondary" label="Try again" onPress={refresh} />
    </EmptyState>
  );
}
