import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, IconDisc, Notice, Row, Text } from '@/components/common';
import { useMoment } from '@/hooks/useMoment';
import {
  splitAtMarkers,
  TEST_CHANGE_TEXTS,
  URGENCY_TEXTS,
  type DoctorThread,
} from '@vena/core/doctor';
import type { SeriesCode } from '@vena/core/markers';

interface LetterProps {
  thread: DoctorThread;
  onMarker?: (series: SeriesCode) => void;
}

function LinkedText({ text, thread, onMarker }: LetterProps & { text: string }): ReactNode {
  const parts = splitAtMarkers(text, thread.testChange === 'deleted' ? [] : thread.markers);
  return (
    <Text selectable>
      {parts.map(({ text: part, series }, index) =>
        series ? (
          <Text
            key={index}
            tone="mint"
            style={styles.link}
            {...(onMarker && { role: 'link', onPress: () => onMarker(series) })}
          >
            {part}
          </Text>
        ) : (
          part
        )
      )}
    </Text>
  );
}

/** The letter with its addenda, the same for the member and in the doctor's preview. */
export function Letter(props: LetterProps): ReactNode {
  const { doctorName, sentAt, urgency, testChange, letter, messages } = props.thread;
  const formatMoment = useMoment();
  const addenda = messages.filter(({ kind }) => kind === 'addendum');
  return (
    <>
      <Notice
        kind={urgency === 'urgent' ? 'danger' : 'attention'}
        title={URGENCY_TEXTS[urgency].name}
        text={URGENCY_TEXTS[urgency].advice}
      />
      <Notice kind="attention" text={testChange && TEST_CHANGE_TEXTS[testChange]} />
      <Card feature testID="letter">
        <Row gap="between">
          <IconDisc name="document-text-outline" />
          <Column flex={1}>
            <Text type="strong">{doctorName}</Text>
            <Text type="small" tone="secondary">
              {formatMoment(sentAt)}
            </Text>
          </Column>
        </Row>
        {addenda.length > 0 && (
          <Text type="smallStrong" tone="attention">
            This letter is corrected at its end.
          </Text>
        )}
        <LinkedText {...props} text={letter} />
        {addenda.map(({ id, authorName, createdAt, text }) => (
          <Column key={id} gap="sm">
            <Divider />
            <Text
              type="smallStrong"
              tone="attention"
            >{`Addendum by ${authorName ?? ''} · ${formatMoment(createdAt)}`}</Text>
            <LinkedText {...props} text={text} />
          </Column>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
