import type { ReactNode } from 'react';

import { Pages } from '@/components/app/Pages';
import { EmptyState, ListRow, Screen, Text } from '@/components/common';
import { useMoment } from '@/hooks/useMoment';
import { accessLogResource } from '@/services/doctor';
import { describeAction } from '@vena/core/doctor';

export function AccessLogScreen(): ReactNode {
  const formatMoment = useMoment();
  return (
    <Screen title="Who looked">
      <Text tone="secondary">
        Every time that staff read or change your data, it is recorded here. Doctors never see your
        coach chats, memories or cycle log.
      </Text>
      <Pages
        pageAt={accessLogResource}
        empty={
          <EmptyState
            icon="eye-off-outline"
            title="No one has looked"
            text="No doctor or other member of staff has opened your data."
          />
        }
      >
        {entries =>
          entries.map(({ id, role, staffName, action, times, at }) => (
            <ListRow
              key={id}
              icon={role === 'doctor' ? 'medkit-outline' : 'briefcase-outline'}
              title={describeAction(action)}
              detail={`${staffName} · ${formatMoment(at)}${times > 1 ? ` · ${times} times` : ''}`}
            />
          ))
        }
      </Pages>
    </Screen>
  );
}
