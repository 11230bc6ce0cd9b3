import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, RoundButton, Row, Text, Touchable } from '@/components/common';
import { PALETTE, RADIUS } from '@/constants';
import { isPeriodFlow, type CycleLog } from '@vena/core/cycle';
import { addDays, formatDay, type Day } from '@vena/core/dates';

const WEEKDAYS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const firstOf = (day: Day): Day => `${day.slice(0, 8)}01`;

export function Calendar({
  log,
  today,
  onPick,
}: {
  log: CycleLog;
  today: Day;
  onPick: (day: Day) => void;
}): ReactNode {
  const [month, setMonth] = useState(firstOf(today));
  const nextMonth = firstOf(addDays(month, 31));
  const monday = addDays(month, -((new Date(month).getUTCDay() + 6) % 7));
  const weeks = [0, 7, 14, 21, 28, 35]
    .map(days => addDays(monday, days))
    .filter(start => start < nextMonth);

  function cell(day: Day): ReactNode {
    if (firstOf(day) !== month) return <View key={day} style={styles.day} />;
    const entry = log.entries.find(({ date }) => date === day);
    const period = entry && isPeriodFlow(entry.flow);
    const predicted = !entry && log.predictedDays.includes(day);
    const spoken = [
      formatDay(day),
      day === today && 'today',
      entry && (period ? `period, ${entry.flow}` : 'logged'),
      predicted && 'predicted period',
    ]
      .filter(Boolean)
      .join(', ');
    const style = [
      styles.day,
      day === today && styles.today,
      period && styles.period,
      predicted && styles.predicted,
    ];
    const face = (
      <>
        <Text
          type={day === today ? 'smallStrong' : 'small'}
          tone={period ? 'ink' : day > today && !predicted ? 'muted' : 'text'}
          centred
        >
          {Number(day.slice(8))}
        </Text>
        {entry && !period && <View style={styles.dot} />}
      </>
    );
    return day > today ? (
      <View key={day} accessible role="img" aria-label={spoken} style={style}>
        {face}
      </View>
    ) : (
      <Touchable key={day} aria-label={spoken} style={style} onPress={() => onPick(day)}>
        {face}
      </Touchable>
    );
  }

  return (
    <Column gap={2}>
      <Row>
        <RoundButton
          bare
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(firstOf(addDays(month, -1)))}
        />
        <Text type="strong" centred fill aria-live="polite">
          {new Date(month).toLocaleDateString('en-GB', {
            month: 'long',
            year: 'numeric',
            timeZone: 'UTC',
          })}
        </Text>
        <RoundButton
          bare
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row aria-hidden gap={2}>
        {WEEKDAYS.map((letter, index) => (
          <Text key={index} type="caption" tone="muted" centred fill>
            {letter}
          </Text>
        ))}
      </Row>
      {weeks.map(start => (
        <Row key={start} gap={2}>
          {WEEKDAYS.map((_, index) => cell(addDays(start, index)))}
        </Row>
      ))}
      <Text type="caption" tone="secondary" centred>
        Filled: period. Dashed: predicted. Dot: another note.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PALETTE.clear,
  },
  today: { borderColor: PALETTE.text },
  period: { backgroundColor: PALETTE.high },
  predicted: { borderColor: PALETTE.high, borderStyle: 'dashed' },
  dot: {
    position: 'absolute',
    bottom: 3,
    alignSelf: 'center',
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.mint,
  },
});
