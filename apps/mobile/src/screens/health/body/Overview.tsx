import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
  Divider,
  Icon,
  ListRow,
  Notice,
  Pill,
  Row,
  Section,
  SplitRow,
  Text,
  Touchable,
} from '@/components/common';
import { StatusMix, TestRow } from '@/components/health';
import {
  countOf,
  countResults,
  describeCounts,
  describeUnjudged,
  type BodyOverview,
  type MarkerSummary,
  type TestSummary,
} from '@vena/core/body';
import { CATEGORIES, CATEGORY_NAMES, MARKERS, type Category } from '@vena/core/markers';
import { needsAttention } from '@vena/core/results';

import { CycleRow } from './CycleRow';
import { MarkerCards } from './MarkerList';
import { WearableCard } from './WearableCard';

interface OverviewProps {
  overview: BodyOverview;
  latest: TestSummary;
  onCategory: (category: Category) => void;
}

function Categories({
  markers,
  onCategory,
}: { markers: MarkerSummary[] } & Pick<OverviewProps, 'onCategory'>): ReactNode {
  return (
    <Card>
      {CATEGORIES.map((category, index) => {
        const results = markers
          .filter(({ series }) => MARKERS[series].category === category)
          .map(marker => marker.latest);
        const counts = countResults(results);
        return (
          <Fragment key={category}>
            {index > 0 && <Divider />}
            <Touchable onPress={() => onCategory(category)}>
              <Row>
                <Column flex={1} gap="sm">
                  <SplitRow>
                    <Text type="label">{CATEGORY_NAMES[category]}</Text>
                    <Text type="caption" tone="secondary">
                      {results.length ? describeCounts(counts) : 'Not tested yet'}
                    </Text>
                  </SplitRow>
                  {results.length > 0 && <StatusMix {...counts} />}
                </Column>
                <Icon name="chevron-forward" size={18} tone="muted" />
              </Row>
            </Touchable>
          </Fragment>
        );
      })}
    </Card>
  );
}

const LISTED_TESTS = 3;

export function Overview({
  overview: { markers, tests, testCount, wearables },
  latest,
  onCategory,
}: OverviewProps): ReactNode {
  const { navigate } = useNavigation();
  const flagged = markers.filter(marker => needsAttention(marker.latest));
  const calculated = flagged.filter(marker => marker.latest.calculated).length;
  // The test's count also holds what its laboratory flagged outside the catalogue.
  const unlisted =
    latest.flagged >
    flagged.filter(marker => marker.latest.testId === latest.id && !marker.latest.calculated)
      .length;
  return (
    <>
      <Section
        title="Needs attention"
        aside={
          flagged.length > 0 && (
            <Pill
              label={
                calculated
                  ? `${flagged.length - calculated} measured, ${calculated} calculated`
                  : countOf(flagged.length, 'marker')
              }
            />
          )
        }
      >
        <MarkerCards markers={flagged} lastDraw={latest.drawnAt} />
        {unlisted && (
          <ListRow
            icon="alert-circle-outline"
            iconTone="attention"
            title="More is flagged in your latest test"
            detail="Open it to see what the laboratory marked"
            onPress={() => navigate('Test', { id: latest.id })}
          />
        )}
        {!flagged.length && !unlisted && (
          <Notice kind="success" text="None of your markers is flagged at its latest test." />
        )}
        <Notice text={describeUnjudged(markers.map(marker => marker.latest))} />
      </Section>
      <Section title="By category">
        <Categories markers={markers} onCategory={onCategory} />
      </Section>
      <Section title="Everyday life">
        <WearableCard panel={wearables} />
        <ListRow
          icon="leaf-outline"
          title="Habits and supplements"
          detail="See them on your charts"
          onPress={() => navigate('Habits')}
        />
        <CycleRow />
      </Section>
      <Section title="Your tests">
        {tests.slice(0, LISTED_TESTS).map(test => (
          <TestRow key={test.id} test={test} onPress={() => navigate('Test', { id: test.id })} />
        ))}
        {testCount > LISTED_TESTS && (
          <Button kind="link" label={`All ${testCount} tests`} onPress={() => navigate('Tests')} />
        )}
        {testCount > 1 && (
          <ListRow
            icon="git-compare-outline"
            title="Year over year"
            detail="Or any two tests side by side"
            onPress={() => navigate('Compare')}
          />
        )}
      </Section>
    </>
  );
}
