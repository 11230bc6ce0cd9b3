import { getDistance } from 'geolib';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Loaded } from '@/components/app/Loaded';
import { Button, Input, ListRow, Notice, Text } from '@/components/common';
import { useResource, useTask } from '@/hooks';
import { findPosition, type Position } from '@/services/device/position';
import { locationsResource } from '@/services/shop';
import type { Location } from '@vena/core/shop';

import { PlacesMap } from './PlacesMap';

const PAGE = 8;

export function PlacePicker({ onPick }: { onPick: (place: Location) => void }): ReactNode {
  const [here, setHere] = useState<Position | null>();
  const [typed, setTyped] = useState('');
  const [count, setCount] = useState(PAGE);
  const search = useDeferredValue(typed.trim());
  const locations = useResource(locationsResource(search));
  const { run, busy } = useTask();

  function list(places: Location[]): ReactNode {
    if (!places.length)
      return (
        <Notice text="No location matches. Try a larger town nearby, or the start of a postcode." />
      );
    const nearest = places
      .map(place => ({ place, metres: here ? getDistance(here, place) : null }))
      .sort((a, b) => (a.metres ?? 0) - (b.metres ?? 0))
      .slice(0, count);
    return (
      <>
        <PlacesMap
          places={nearest.map(({ place }) => place)}
          here={search ? null : (here ?? null)}
          onPick={onPick}
        />
        {places.some(place => place.sample) && (
          <Text type="caption" tone="muted">
            These are sample locations, and do not exist.
          </Text>
        )}
        {nearest.map(({ place, metres }, index) => (
          <ListRow
            key={place.id}
            title={`${index + 1}. ${place.name}`}
            detail={`${place.address}, ${place.postcode} ${place.town}`}
            trailing={
              metres !== null && (
                <Text type="smallStrong">{`${(metres / 1000).toFixed(metres < 100_000 ? 1 : 0)} km`}</Text>
              )
            }
            onPress={() => onPick(place)}
          />
        ))}
        {places.length > count && (
          <Button kind="link" label="Show more" onPress={() => setCount(count + PAGE)} />
        )}
      </>
    );
  }

  return (
    <>
      {here === undefined && (
        <>
          <Button
            kind="secondary"
            icon="navigate-outline"
            label="Sort by distance"
            busy={busy}
            onPress={() => run(() => findPosition().then(setHere))}
          />
          <Text type="caption" tone="muted" centred>
            This asks for your position, which stays on this device.
          </Text>
        </>
      )}
      <Notice
        text={
          here === null
            ? 'Vena cannot see your position. Search by postcode or town instead.'
            : null
        }
      />
      <Input
        label="Postcode or town"
        icon="search"
        maxLength={60}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Loaded state={locations}>{({ items }) => list(items)}</Loaded>
    </>
  );
}
