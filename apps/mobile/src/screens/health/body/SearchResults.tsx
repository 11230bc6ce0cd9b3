import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, Notice } from '@/components/common';
import { foldName, searchMarkers } from '@vena/core/aliases';
import { isMarkerCode, MARKERS, SERIES_CODES, type SeriesCode } from '@vena/core/markers';

import { MarkerCards, type MarkerListProps } from './MarkerList';

const MAX_UNTESTED = 5;

/** Reports have aliases for measured markers only, so the others are found by their own names. */
function searchSeries(query: string): SeriesCode[] {
  const typed = foldName(query);
  const measured = searchMarkers(query);
  const others = SERIES_CODES.filter(code => {
    if (code === 'LPA_MASS') return measured.includes('LPA');
    return (
      !isMarkerCode(code) &&
      typed !== '' &&
      foldName(`${MARKERS[code].name} ${MARKERS[code].fullName}`).includes(typed)
    );
  });
  return [...measured, ...others];
}

export function SearchResults({
  query,
  markers,
  lastDraw,
}: MarkerListProps & { query: string }): ReactNode {
  const { navigate } = useNavigation();
  const found = searchSeries(query);
  if (!found.length)
    return (
      <Notice text="No marker goes by that name. Try its short name, or the name on your report." />
    );
  const tested = found.flatMap(code => markers.find(({ series }) => series === code) ?? []);
  const untested = found.filter(
    code => code !== 'LPA_MASS' && !tested.some(({ latest }) => latest.markerCode === code)
  );
  return (
    <>
      <MarkerCards markers={tested} lastDraw={lastDraw} />
      {untested.slice(0, MAX_UNTESTED).map(series => (
        <ListRow
          key={series}
          title={MARKERS[series].name}
          detail="Not tested yet"
          onPress={() => navigate('Marker', { series })}
        />
      ))}
    </>
  );
}
