import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Disclaimer, Screen } from '@/components/common';
import { useResource } from '@/hooks';
import { useCycle } from '@/hooks/useJourney';
import { JOURNEY } from '@/services/journey';
import { CYCLE_WEEKS, hasEnded } from '@vena/core/journey/calendar';

import { EndedCycle } from './EndedCycle';
import { NextCycle } from './NextCycle';
import { RunningCycle } from './RunningCycle';

export function JourneyScreen(): ReactNode {
  const state = useResource(JOURNEY);
  const dated = useCycle();
  const overline = dated
    ? `Cycle ${dated.cycle.number} · week ${dated.calendar.week} of ${CYCLE_WEEKS}`
    : 'Twelve weeks, one focus';
  const ended = dated && hasEnded(dated.calendar.status);
  return (
    // A new stage starts from the top.
    <Screen
      key={`${dated?.cycle.number ?? 0} ${String(ended)}`}
      overline={overline}
      title="Journey"
      onRefresh={state.refresh}
    >
      <Loaded state={state} skeleton={[190, 80, 80, 80]}>
        {view => (
          <>
            {view.status === 'none' && <NextCycle proposal={view.next} first />}
            {dated && (ended ? <EndedCycle {...dated} /> : <RunningCycle {...dated} />)}
            <Disclaimer />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
