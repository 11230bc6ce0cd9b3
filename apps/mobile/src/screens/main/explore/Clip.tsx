import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/common';
import { RADIUS } from '@/constants';
import type { Lesson } from '@vena/core/learning';

import noise from '../../../../assets/noise.mp4';

const CLIPS = {
  noise: {
    source: noise,
    inWords: 'Without sound: five results scatter inside a band, and a sixth lands outside it.',
  },
};

export function Clip({ name }: { name: NonNullable<Lesson['video']> }): ReactNode {
  const { source, inWords } = CLIPS[name];
  const player = useVideoPlayer(source, ready => (ready.muted = true));
  return (
    <>
      <VideoView player={player} playsInline style={styles.clip} />
      <Text type="caption" tone="secondary">
        {inWords}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  clip: { width: '100%', aspectRatio: 16 / 9, borderRadius: RADIUS.card },
});
