import { useId, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Rect } from 'react-native-svg';

import { PALETTE, RADIUS } from '@/constants';
import type { Bounds } from '@vena/core/markers';

import { limitsOf, type Bands } from '../bands';
import { Band, Label, LANE, NoiseFan, Periods, TimeAxis, Trace } from './layers';
import { scaleAmounts, scaleDays, WELL } from './layout';
import type { ChartPoint, Period } from './types';

interface TrendChartProps {
  label: string;
  /** Oldest first. Bands and noise are in the unit of the points. */
  points: ChartPoint[];
  bands: Bands;
  noise: Bounds | null;
  periods: Period[];
  chosen: number;
  onChoose: (index: number) => void;
}

/** Results on a true time axis. Each owns the strip nearest to it, for a finger or a screen reader. */
export function TrendChart({
  label,
  points,
  bands,
  noise,
  periods,
  chosen,
  onChoose,
}: TrendChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const clip = useId().replace(/\W/g, '');
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const x = scaleDays(first.day, last.day, WELL.left + WELL.inset, width - WELL.inset);
  const amounts = [
    ...points.map(point => point.amount),
    ...limitsOf(bands),
    ...(noise ?? []).flatMap(limit => limit ?? []),
  ];
  const { y, ticks } = scaleAmounts(amounts, 8 + periods.length * LANE, WELL.height);
  const spots = points.map(point => ({ ...point, x: x(point.day), y: y(point.amount) }));
  const well = { x: WELL.left, width: width - WELL.left, height: WELL.height, rx: RADIUS.control };
  const borders = [
    0,
    ...spots.map((spot, index) => (spot.x + (spots[index + 1]?.x ?? 2 * width - spot.x)) / 2),
  ];

  return (
    <View
      role="group"
      aria-label={label}
      style={styles.chart}
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
    >
      {width > WELL.left && (
        <Svg aria-hidden width={width} height={WELL.height + WELL.axis} style={styles.drawing}>
          <Defs>
            <ClipPath id={clip}>
              <Rect {...well} />
            </ClipPath>
          </Defs>
          <Rect {...well} fill={PALETTE.inset} />
          <G clipPath={`url(#${clip})`}>
            {bands.reference && <Band bounds={bands.reference} y={y} width={width} />}
            {bands.optimal && <Band optimal bounds={bands.optimal} y={y} width={width} />}
            <Periods periods={periods} x={x} width={width} />
            {noise && (
              <NoiseFan spots={spots} top={y(noise[1] ?? Infinity)} bottom={y(noise[0] ?? 0)} />
            )}
          </G>
          {ticks.map(tick => (
            <Label key={tick} x={WELL.left - 6} y={y(tick) + 4} textAnchor="end">
              {String(tick)}
            </Label>
          ))}
          <Trace spots={spots} chosen={chosen} />
          <TimeAxis spots={spots} chosen={chosen} width={width} />
        </Svg>
      )}
      {spots.map((spot, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={spot.spoken}
          testID="trend-point"
          onPress={() => onChoose(index)}
          style={{ flex: Math.max(1, (borders[index + 1] ?? 0) - (borders[index] ?? 0)) }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: WELL.height + WELL.axis },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
