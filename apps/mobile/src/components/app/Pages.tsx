import { useState, type ReactNode } from 'react';

import { Button, Row } from '@/components/common';
import { useResource } from '@/hooks';
import type { Resource } from '@/services/resource';
import type { List } from '@vena/core/api';

import { Loaded } from './Loaded';

interface PagesProps<Item> {
  pageAt: (cursor?: string) => Resource<List<Item>>;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** A list, one page at a time. Key it by its filters, so that a new filter starts at the first page. */
export function Pages<Item>({ pageAt, empty, children }: PagesProps<Item>): ReactNode {
  const [cursors, setCursors] = useState<string[]>([]);
  const state = useResource(pageAt(cursors.at(-1)));
  const next = state.data?.next;
  return (
    <>
      <Loaded state={state}>{({ items }) => (items.length ? children(items) : empty)}</Loaded>
      <Row justifyContent="center" flexWrap="wrap">
        {cursors.length > 0 && (
          <Button
            compact
            kind="secondary"
            label="Previous page"
            onPress={() => setCursors(cursors.slice(0, -1))}
          />
        )}
        {next ? (
          <Button
            compact
            kind="secondary"
            label="Next page"
            onPress={() => setCursors([...cursors, next])}
          />
        ) : null}
      </Row>
    </>
  );
}
