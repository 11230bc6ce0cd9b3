import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Loaded } from '@/components/app/Loaded';
import {
  Button,
  Chips,
  Disclaimer,
  EmptyState,
  Input,
  optionsOf,
  RoundButton,
  Screen,
} from '@/components/common';
import { CriticalNotice } from '@/components/health';
import { useResource } from '@/hooks';
import { BODY, testResource } from '@/services/body';
import { formatDay } from '@vena/core/dates';
import { CATEGORY_NAMES, MARKERS, type Category } from '@vena/core/markers';

import { CycleRow } from './CycleRow';
import { MarkerList } from './MarkerList';
import { Overview } from './Overview';
import { SearchResults } from './SearchResults';
import { WearableCard } from './WearableCard';

const TABS = optionsOf({ overview: 'Overview', ...CATEGORY_NAMES });

export function BodyScreen(): ReactNode {
  const { navigate } = useNavigation();
  const body = useResource(BODY);
  const latest = body.data?.tests[0];
  // Kept at hand for reading offline.
  useResource(latest ? testResource(latest.id) : null);
  const [tab, setTab] = useState<Category | 'overview'>('overview');
  const [query, setQuery] = useState<string | null>(null);
  const searching = query !== null;
  const scroller = useRef<ScrollView>(null);

  function openCategory(category: Category): void {
    setTab(category);
    setQuery(null);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      scrollRef={scroller}
      title="My Body"
      overline={latest ? `Last tested ${formatDay(latest.drawnAt)}` : 'Your biomarkers'}
      refreshing={body.loading && Boolean(body.data)}
      onRefresh={body.refresh}
      actions={
        <>
          {latest && (
            <RoundButton
              icon={searching ? 'close' : 'search'}
              label={searching ? 'Close search' : 'Search markers'}
              onPress={() => setQuery(searching ? null : '')}
            />
          )}
          <RoundButton
            icon="cloud-upload-outline"
            label="Upload a report"
            onPress={() => navigate('Upload')}
          />
        </>
      }
    >
      <Loaded state={body} skeleton={[44, 104, 104, 104]}>
        {overview => {
          if (!latest) {
            return (
              <>
                <EmptyState
                  icon="body-outline"
                  title="No results yet"
                  text="Upload a lab report that you already have, or buy a test, to see your biomarkers here."
                >
                  <Button label="Upload results" onPress={() => navigate('Upload')} />
                  <Button kind="secondary" label="Buy test" onPress={() => navigate('Shop')} />
                </EmptyState>
                <WearableCard panel={overview.wearables} />
                <CycleRow />
              </>
            );
          }
          return (
            <>
              <CriticalNotice results={overview.markers.map(marker => marker.latest)} />
              {searching ? (
                <Input
                  autoFocus
                  unlabelled
                  icon="search"
                  label="Marker name"
                  placeholder="LDL, iron, blood sugar…"
                  autoCapitalize="none"
                  autoCorrect={false}
                  maxLength={80}
                  value={query}
                  onChangeText={setQuery}
                />
              ) : (
                <Chips
                  kind="tab"
                  label="Categories"
                  options={TABS}
                  selected={[tab]}
                  onPick={setTab}
                />
              )}
              {query?.trim() ? (
                <SearchResults query={query} markers={overview.markers} lastDraw={latest.drawnAt} />
              ) : tab === 'overview' ? (
                <Overview overview={overview} latest={latest} onCategory={openCategory} />
              ) : (
                <>
                  <MarkerList
                    markers={overview.markers.filter(
                      ({ series }) => MARKERS[series].category === tab
                    )}
                    lastDraw={latest.drawnAt}
                  />
                  <WearableCard panel={overview.wearables} />
                </>
              )}
              <Disclaimer />
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
