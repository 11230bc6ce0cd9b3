import type { ReactNode } from 'react';

import { PALETTE, RADIUS } from '@/constants';
import type { Position } from '@/services/device/position';
import { TYPE } from '@/theme';

import { frame, MAP_HEIGHT, type PlacesMapProps } from './placesMapProps';

const WIDTH = 350;
const WELL = { background: PALETTE.inset, borderRadius: RADIUS.card, flexShrink: 0 };

/** A plain plot with north up, since the web build uses no tile service. The list below says the same. */
export function PlacesMap({ places, here, onPick }: PlacesMapProps): ReactNode {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = frame({ places, here });
  const narrowing = Math.cos((latitude * Math.PI) / 180);
  const scale = Math.min(MAP_HEIGHT / latitudeDelta, WIDTH / (longitudeDelta * narrowing));
  const at = ({ lat, lng }: Position) =>
    `translate(${WIDTH / 2 + (lng - longitude) * narrowing * scale} ${MAP_HEIGHT / 2 - (lat - latitude) * scale})`;
  return (
    <svg aria-hidden viewBox={`0 0 ${WIDTH} ${MAP_HEIGHT}`} height={MAP_HEIGHT} style={WELL}>
      {places.map((place, index) => (
        <g key={place.id} transform={at(place)} cursor="pointer" onClick={() => onPick(place)}>
          <circle r={10} fill={PALETTE.mint} stroke={PALETTE.ink} />
          <text
            y={4}
            textAnchor="middle"
            fontSize={11}
            fontFamily={TYPE.smallStrong.fontFamily}
            fill={PALETTE.ink}
          >
            {index + 1}
          </text>
        </g>
      ))}
      {here && (
        <circle
          transform={at(here)}
          r={6}
          fill={PALETTE.low}
          stroke={PALETTE.text}
          strokeWidth={2}
        />
      )}
    </svg>
  );
}
