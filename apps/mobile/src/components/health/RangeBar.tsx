import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { PALETTE, RADIUS } from '@/constants';
import type { Bounds } from '@vena/core/markers';
import type { Result } from '@vena/core/results';

import { bandsOf, scaleBar } from './bands';
import { toneOf } from './StatusBadge';

/** Where a result lies against its reference and optimal bands. The text beside it says the same. */
export function RangeBar({ result }: { result: Result }): ReactNode {
  const bands = bandsOf(result);
  if (!bands.reference) return null;
  const place = scaleBar(bands, result.siValue);
  const stretch = ([low, high]: Bounds): ViewStyle => ({
    left: `${place(low || -Infinity) * 100}%`,
    right: `${(1 - place(high ?? Infinity)) * 100}%`,
  });
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.band, styles.reference, stretch(bands.reference)]} />
      {bands.optimal && <View style={[styles.band, styles.optimal, stretch(bands.optimal)]} />}
      <View style={[styles.halo, { left: `${place(result.siValue) * 100}%` }]}>
        <View style={[styles.knob, { backgroundColor: PALETTE[toneOf(result)] }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    marginVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.inset,
  },
  band: { position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.pill },
  reference: { backgroundColor: PALETTE.referenceBar },
  optimal: { backgroundColor: PALETTE.optimal },
  halo: {
    position: 'absolute',
    top: -6,
    marginLeft: -10,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.indigo,
  },
  knob: {
    width: 16,
    height: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PALETTE.text,
  },
});
