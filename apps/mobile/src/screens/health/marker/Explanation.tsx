import type { ReactNode } from 'react';

import { Card, Column, Disclosure, Divider, Section, Text } from '@/components/common';
import { SourceLink } from '@/components/health/SourceLink';
import { MARKER_TEXTS } from '@vena/core/content';
import type { SeriesCode } from '@vena/core/markers';
import { isOutOfRange, type Result } from '@vena/core/results';

const TITLES = {
  low: 'What a low result can mean',
  high: 'What a high result can mean',
  movedBy: 'What moves it',
  distortedBy: 'What can distort the reading',
  seeDoctor: 'When to see a doctor',
  retest: 'When to retest',
};

/** What the member should read first: why the marker matters, and what their own result can mean. */
export function Meaning({
  series,
  latest,
}: {
  series: SeriesCode;
  latest: Result | null;
}): ReactNode {
  const text = MARKER_TEXTS[series];
  const side = latest && (isOutOfRange(latest) ? latest.flag : latest.guideline?.direction);
  return (
    <>
      <Section title="Why it matters">
        <Text tone="secondary">{`${text.what} ${text.why}`}</Text>
      </Section>
      {(side === 'low' || side === 'high') && (
        <Section title={TITLES[side]}>
          <Text tone="secondary">
            {latest?.critical ? text[side] : `${text[side]} ${text.seeDoctor}`}
          </Text>
        </Section>
      )}
    </>
  );
}

export function Background({ series }: { series: SeriesCode }): ReactNode {
  const text = MARKER_TEXTS[series];
  return (
    <Section title="Good to know">
      <Card>
        <Column marginVertical={-8} gap="xs">
          {(Object.keys(TITLES) as (keyof typeof TITLES)[]).map((part, index) => (
            <Column key={part} gap="xs">
              {index > 0 && <Divider />}
              <Disclosure title={TITLES[part]}>
                <Text tone="secondary">{text[part]}</Text>
              </Disclosure>
            </Column>
          ))}
          {text.evidenceIds.length > 0 && (
            <>
              <Divider />
              <Disclosure title="Sources">
                {text.evidenceIds.map(id => (
                  <SourceLink key={id} titled evidenceId={id} />
                ))}
              </Disclosure>
            </>
          )}
        </Column>
      </Card>
    </Section>
  );
}
