import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';

import { DURATION, PALETTE, RADIUS } from '@/constants';

import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Column } from './Stacks';
import { Text } from './Text';

/** Blocks in the shape of the cards to come, pulsing on one clock. */
export function Skeleton({ heights = [120, 96, 96] }: { heights?: number[] }): ReactNode {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, {
        toValue,
        duration: DURATION.sweep,
        useNativeDriver: Platform.OS !== 'web',
      });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.4), fadeTo(1)]));
    let shown = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      reduced => shown && !reduced && pulse.start()
    );
    return () => {
      shown = false;
      pulse.stop();
    };
  }, [opacity]);
  return (
    <Column role="progressbar" aria-label="Loading" gap="between">
      {heights.map((height, index) => (
        <Animated.View key={index} style={[styles.block, { height, opacity }]} />
      ))}
    </Column>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  text: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactNode {
  return (
    <Card feature>
      <Column alignItems="center" gap="sm">
        <IconDisc name={icon} size={64} />
        <Text type="heading" centred>
          {title}
        </Text>
        <Text tone="secondary" centred>
          {text}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.card, backgroundColor: PALETTE.skeleton },
});
