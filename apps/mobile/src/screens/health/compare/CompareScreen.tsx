import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  Column,
  Disclaimer,
  EmptyState,
  Row,
  Screen,
  Sheet,
  Text,
} from '@/components/common';
import { TestRow } from '@/components/health';
import { useResource } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { comparisonResource, TEST_SUMMARIES } from '@/services/body';
import { findYearEarlier, type TestSummary } from '@vena/core/body';
import { formatDay } from '@vena/core/dates';

import { Outcomes } from './Outcomes';

type Pair = [TestSummary, TestSummary];

/** The tests that were asked for; failing that the latest, with that of a year earlier or the nearest before. */
function choosePair(tests: TestSummary[], [id, otherId]: (string | undefined)[]): Pair | null {
  const one = tests.find(test => test.id === id) ?? tests[0];
  if (!one) return null;
  const others = tests.filter(test => test !== one);
  const other =
    others.find(test => test.id === otherId) ??
    findYearEarlier(others, one.drawnAt) ??
    others.find(test => test.drawnAt <= one.drawnAt) ??
    others.at(-1);
  if (!other) return null;
  return other.drawnAt <= one.drawnAt ? [other, one] : [one, other];
}

const SIDES = ['Earlier test', 'Later test'];

function SideBySide({
  tests,
  pair,
  onChange,
}: {
  tests: TestSummary[];
  pair: Pair;
  onChange: (ids: string[]) => void;
}): ReactNode {
  const comparison = useResource(comparisonResource(pair[1].id, pair[0].id));
  const [picking, setPicking] = useState<number | null>(null);
  const kept = pair[picking === 0 ? 1 : 0];
  function pick({ id }: TestSummary): void {
    onChange([kept.id, id]);
    setPicking(null);
  }
  return (
    <>
      <Row flexWrap="wrap" gap="between">
        {pair.map((test, side) => (
          <Column key={side} flexGrow={1} gap="xs" maxWidth="100%">
            <Text type="small" tone="secondary">
              {SIDES[side]}
            </Text>
            <Button
              compact
              kind="secondary"
              icon="calendar-outline"
              label={formatDay(test.drawnAt)}
              spoken={`${SIDES[side] ?? ''}: ${formatDay(test.drawnAt)}`}
              onPress={() => setPicking(side)}
            />
          </Column>
        ))}
      </Row>
      <Loaded state={comparison}>{data => <Outcomes comparison={data} />}</Loaded>
      <Disclaimer />
      {picking !== null && (
        <Sheet title={`Compare ${formatDay(kept.drawnAt)} with`} onClose={() => setPicking(null)}>
          {tests.map(
            test =>
              test !== kept && <TestRow key={test.id} test={test} onPress={() => pick(test)} />
          )}
        </Sheet>
      )}
    </>
  );
}

export function CompareScreen({ route: { params } }: ScreenProps<'Compare'>): ReactNode {
  const { navigate } = useNavigation();
  const tests = useResource(TEST_SUMMARIES);
  const [ids, setIds] = useState([params?.id]);
  const pair = choosePair(tests.data?.items ?? [], ids);
  const yearly = pair && findYearEarlier([pair[0]], pair[1].drawnAt);
  return (
    <Screen title={yearly ? 'Year over year' : 'Side by side'} onRefresh={tests.refresh}>
      <Loaded state={tests}>
        {({ items }) =>
          pair ? (
            <SideBySide tests={items} pair={pair} onChange={setIds} />
          ) : (
            <EmptyState
              icon="git-compare-outline"
              title="It takes two tests"
              text="Upload an older report to see what has really changed since."
            >
              <Button label="Upload results" onPress={() => navigate('Upload')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
