import type { ReactNode } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { Column } from '@/components/common';
import { PALETTE } from '@/constants';
import type { Coordinate } from '@vena/core/training';

export const ROUTE_HEIGHT = 260;
const WIDTH = 350;
const LEAST_SPAN = 0.003;
const MARGIN = 1.25;

export interface RouteProps {
  lines: Coordinate[][];
}

/** The middle and the span of the route along one axis, in degrees. */
export function spanRoute(points: Coordinate[], axis: 0 | 1): [number, number] {
  const values = points.map(point => point[axis]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return [(low + high) / 2, Math.max(LEAST_SPAN, (high - low) * MARGIN)];
}

/** The route alone with north up, for where there is no map. */
export function RouteSketch({ lines }: RouteProps): ReactNode {
  const points = lines.flat();
  const last = points.at(-1);
  if (!last) return null;
  const [[lng, width], [lat, height]] = [spanRoute(points, 0), spanRoute(points, 1)];
  const narrowing = Math.cos((lat * Math.PI) / 180);
  const scale = Math.min(ROUTE_HEIGHT / height, WIDTH / (width * narrowing));
  const place = ([x, y]: Coordinate): [number, number] => [
    WIDTH / 2 + (x - lng) * narrowing * scale,
    ROUTE_HEIGHT / 2 - (y - lat) * scale,
  ];
  const [cx, cy] = place(last);
  return (
    <Column role="img" aria-label="Your route" borderRadius="card" backgroundColor={PALETTE.inset}>
      <Svg width="100%" height={ROUTE_HEIGHT} viewBox={`0 0 ${WIDTH} ${ROUTE_HEIGHT}`}>
        {lines.map((line, index) => (
          <Polyline
            key={index}
            points={line.map(place).join(' ')}
            fill="none"
            stroke={PALETTE.mint}
            strokeWidth={4}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        ))}
        <Circle cx={cx} cy={cy} r={6} fill={PALETTE.mint} stroke={PALETTE.text} strokeWidth={2} />
      </Svg>
    </Column>
  );
}
