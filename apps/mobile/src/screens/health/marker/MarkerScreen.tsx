import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Disclaimer, EmptyState, Notice, Screen, Section } from '@/components/common';
import { CriticalNotice } from '@/components/health';
import { SourceLink } from '@/components/health/SourceLink';
import type { ScreenProps } from '@/navigation/types';
import { OfferList } from '@/screens/health/habits/OfferList';
import { MarkerLessons } from '@/screens/main/explore/LessonRows';
import { isSeriesCode, MARKERS, type SeriesCode } from '@vena/core/markers';

import { BeforeDraws } from './BeforeDraws';
import { Background, Meaning } from './Explanation';
import { History } from './History';
import { Influences } from './Influences';
import { RangeCard } from './RangeCard';
import { TrendCard } from './TrendCard';
import { useMarker, type MarkerView } from './useMarker';

const LISTED_ACTIONS = 4;

function Details({ series, view }: { series: SeriesCode; view: MarkerView }): ReactNode {
  const { latest } = view;
  const { navigate } = useNavigation();
  const { name } = MARKERS[series];
  const question = latest
    ? `What does my ${name} mean, and what can I do about it?`
    : `Why does ${name} matter?`;
  return (
    <>
      {latest ? (
        <>
          <CriticalNotice results={[latest]} />
          <TrendCard latest={latest} points={view.points} change={view.changeDetail} />
          <Notice
            kind="attention"
            title="Past a guideline’s threshold"
            text={latest.guideline?.text}
          >
            <SourceLink evidenceId={latest.guideline?.evidenceId} />
          </Notice>
        </>
      ) : (
        <Notice
          title="Not tested yet"
          text="None of your tests holds this marker. Here is what it would tell you."
        />
      )}
      <Meaning series={series} latest={latest} />
      {view.actions.length > 0 && (
        <Section title="Related actions">
          <OfferList offers={view.actions.slice(0, LISTED_ACTIONS)} />
        </Section>
      )}
      <Button
        icon="chatbubble-ellipses-outline"
        label="Ask the coach about this"
        onPress={() => navigate('Tabs', { screen: 'Coach', params: { question } }, { pop: true })}
      />
      <Influences series={series} view={view} />
      {latest && <RangeCard latest={latest} context={view.context} />}
      <BeforeDraws draws={view.beforeDraws} />
      <Background series={series} />
      <MarkerLessons series={series} />
      {latest && <History latest={latest} points={view.points} />}
      <Disclaimer />
    </>
  );
}

function Marker({ series }: { series: SeriesCode }): ReactNode {
  const marker = useMarker(series);
  return (
    <Screen
      title={MARKERS[series].name}
      refreshing={marker.loading && Boolean(marker.data)}
      onRefresh={marker.refresh}
    >
      <Loaded state={marker} skeleton={[400, 120]}>
        {view => <Details series={series} view={view} />}
      </Loaded>
    </Screen>
  );
}

export function MarkerScreen({ route: { params } }: ScreenProps<'Marker'>): ReactNode {
  // A link can name anything.
  if (isSeriesCode(params.series)) return <Marker key={params.series} series={params.series} />;
  return (
    <Screen title="Marker">
      <EmptyState
        icon="help-outline"
        title="No such marker"
        text="Go back, and search for it in My Body."
      />
    </Screen>
  );
}
