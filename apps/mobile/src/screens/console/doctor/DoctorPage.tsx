import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { Button, Notice, Row } from '@/components/common';
import { useResource } from '@/hooks';
import { COUNTS } from '@/services/doctorConsole';
import { countOf } from '@vena/core/body';

import { ConsolePage } from '../ConsolePage';
import { useShowQueues } from './queues';

/** On every screen and in the tab's title, for as long as anything urgent waits. */
function UrgentAlert(): ReactNode {
  const showQueues = useShowQueues();
  const focused = useIsFocused();
  const { critical = 0, emergencies = 0 } = useResource(COUNTS).data ?? {};
  const urgent = critical + emergencies;
  useEffect(() => {
    if (!focused || !urgent) return undefined;
    document.title = `(${urgent}) Urgent · Vena`;
    return () => void (document.title = 'Vena');
  }, [focused, urgent]);
  const waiting = [
    emergencies && countOf(emergencies, 'possible emergency message'),
    critical && countOf(critical, 'critical case'),
  ]
    .filter(Boolean)
    .join(' and ');
  return (
    <Notice kind="danger" text={waiting && `${waiting} waiting.`}>
      <Row>
        <Button
          kind="link"
          label="Show urgent cases"
          onPress={() => showQueues(emergencies ? 'replied' : 'review')}
        />
      </Row>
    </Notice>
  );
}

export function DoctorPage({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { navigate } = useNavigation();
  const showQueues = useShowQueues();
  const menu = (
    <Row role="navigation" gap="lg" rowGap={0} flexWrap="wrap" marginRight="md" maxWidth="100%">
      <Button kind="link" label="Queues" onPress={() => showQueues()} />
      <Button kind="link" label="Recent lab tests" onPress={() => navigate('RecentTests')} />
      <Button kind="link" label="Flagged markers" onPress={() => navigate('FlaggedMarkers')} />
    </Row>
  );
  return (
    <ConsolePage title={title} menu={menu}>
      <UrgentAlert />
      {children}
    </ConsolePage>
  );
}
