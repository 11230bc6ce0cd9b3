import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { Row, Text } from '@/components/common';
import { PALETTE, type Tone } from '@/constants';
import { nameStatus, type Judgement } from '@vena/core/body';
import { isOutOfRange } from '@vena/core/results';

export function toneOf(result: Judgement): Tone {
  if (result.critical) return 'error';
  if (result.guideline && !isOutOfRange(result)) return 'attention';
  return result.flag ?? 'muted';
}

const SHAPES = { low: 'M6 11 .5 1.5h11z', high: 'M6 1 .5 10.5h11z', warning: 'M6 0l6 6-6 6-6-6z' };

function StatusShape({ result }: { result: Judgement }): ReactNode {
  const { flag } = result;
  const colour = PALETTE[toneOf(result)];
  const shape =
    flag === 'low' || flag === 'high'
      ? flag
      : result.critical || result.guideline
        ? 'warning'
        : null;
  if (!shape && !flag) return null;
  return (
    <Svg aria-hidden width={12} height={12}>
      {shape ? (
        <Path d={SHAPES[shape]} fill={colour} />
      ) : (
        <Circle
          cx={6}
          cy={6}
          r={4.2}
          stroke={colour}
          strokeWidth={2}
          fill={flag === 'optimal' ? colour : 'none'}
        />
      )}
    </Svg>
  );
}

/** A word and a shape, since the status colours are alike in lightness. */
export function StatusBadge({ result, pill }: { result: Judgement; pill?: boolean }): ReactNode {
  return (
    <Row
      gap={6}
      maxWidth="100%"
      {...(pill && {
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: 'pill',
        backgroundColor: PALETTE.inset,
      })}
    >
      <StatusShape result={result} />
      <Text type="smallStrong" tone={toneOf(result)}>
        {nameStatus(result)}
      </Text>
    </Row>
  );
}
