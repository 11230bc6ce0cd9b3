import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Section } from '@/components/common';
import { ResultCard } from '@/components/health/ResultCard';
import { TestRow } from '@/components/health/TestRow';
import { useResource, useToday, useUnits } from '@/hooks';
import { BODY } from '@/services/body';
import { describeStep } from '@vena/core/body';
import { MARKERS } from '@vena/core/markers';
import { criticalAdvice, isRecentDraw, needsAttention, presentResult } from '@vena/core/results';

import type { NextAction } from './nextAction';

/** A critical result leads Home for as long as its draw is recent; My Body keeps it after that. */
export function useCriticalAction(): NextAction | null {
  const { navigate } = useNavigation();
  const [today, units] = [useToday(), useUnits()];
  const result = useResource(BODY).data?.markers.find(
    ({ latest }) => latest.critical && isRecentDraw(latest.drawnAt, today)
  )?.latest;
  if (!result) return null;
  return {
    icon: 'warning-outline',
    urgent: true,
    title: `${MARKERS[result.series].name} ${presentResult(result, units).text}`,
    text: criticalAdvice(result.drawnAt, today),
    buttons: [{ label: 'See the test', onPress: () => navigate('Test', { id: result.testId }) }],
  };
}

export function useBaselineAction(): NextAction | null {
  const { navigate } = useNavigation();
  if (useResource(BODY).data?.testCount !== 0) return null;
  return {
    icon: 'water-outline',
    title: 'Get your baseline',
    text: 'Book a blood test, or start today with a lab report that you already have.',
    buttons: [
      { label: 'Buy test', onPress: () => navigate('Shop') },
      { label: 'Upload results', onPress: () => navigate('Upload') },
    ],
  };
}

const LISTED_MARKERS = 2;

export function LatestResults(): ReactNode {
  const { navigate } = useNavigation();
  const units = useUnits();
  return (
    <Loaded state={useResource(BODY)} skeleton={[78, 104]}>
      {({ tests: [test], markers }) =>
        test && (
          <Section
            title="Latest test"
            aside={
              <Button
                kind="link"
                label="All markers"
                onPress={() => navigate('Tabs', { screen: 'Body' })}
              />
            }
          >
            <TestRow test={test} onPress={() => navigate('Test', { id: test.id })} />
            {markers
              .filter(({ latest }) => latest.testId === test.id && needsAttention(latest))
              .slice(0, LISTED_MARKERS)
              .map(marker => (
                <ResultCard
                  key={marker.series}
                  result={marker.latest}
                  step={describeStep(marker, units)}
                />
              ))}
          </Section>
        )
      }
    </Loaded>
  );
}
