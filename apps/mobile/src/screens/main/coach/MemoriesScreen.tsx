import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Confirm,
  EmptyState,
  ListRow,
  Notice,
  RoundButton,
  Screen,
  Text,
} from '@/components/common';
import { useAccount, useEdit, useResource, useTask } from '@/hooks';
import { deleteMemory, MEMORIES } from '@/services/coach';
import type { KeptMemory } from '@vena/core/coach';
import { dayIn, formatDay } from '@vena/core/dates';

export function MemoriesScreen(): ReactNode {
  const { timeZone } = useAccount();
  const memories = useResource(MEMORIES);
  const edit = useEdit();
  const task = useTask();
  const [doomed, setDoomed] = useState<KeptMemory | null>(null);

  return (
    <Screen title="Memories" onRefresh={memories.refresh} refreshing={memories.loading}>
      <Notice kind="danger" text={task.problem} />
      <Loaded state={memories} skeleton={[72, 72]}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title="Nothing remembered"
              text="Tell the coach something that lasts, such as an allergy, an injury or how you eat, and it appears here."
            />
          ) : (
            <>
              <Text
                type="small"
                tone="secondary"
              >{`${items.length} ${items.length === 1 ? 'memory shapes' : 'memories shape'} your coach's answers and your Journey. Doctors do not see memories.`}</Text>
              {items.map(memory => (
                <ListRow
                  key={memory.id}
                  title={memory.summary}
                  detail={`Kept ${formatDay(dayIn(timeZone, new Date(memory.createdAt)))}`}
                  trailing={
                    <RoundButton
                      bare
                      icon="trash-outline"
                      label={`Delete memory: ${memory.summary}`}
                      onPress={() => setDoomed(memory)}
                    />
                  }
                />
              ))}
            </>
          )
        }
      </Loaded>
      {doomed && (
        <Confirm
          title="Delete this memory?"
          text={`“${doomed.summary}” will no longer be taken into account, by the coach or your Journey.`}
          action="Delete"
          onConfirm={() => task.run(() => edit(deleteMemory(doomed.id)))}
          onClose={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
