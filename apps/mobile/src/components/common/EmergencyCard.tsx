import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { EmergencyAdvice } from '@vena/core/safety';

import { Button } from './Button';
import { Card } from './Card';
import { IconDisc } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';

/** Mobile networks put this number through to the local service almost everywhere. */
const ANYWHERE = '112';

/** A device that cannot dial refuses; the number is on the button for another phone. */
const dial = (number: string): Promise<unknown> =>
  openURL(`tel:${number.replaceAll(' ', '')}`).catch(() => undefined);

/** The fixed advice of `adviseOnEmergency`, with buttons that dial its numbers. */
export function EmergencyCard({
  advice: { text, number, crisisLine },
}: {
  advice: EmergencyAdvice;
}): ReactNode {
  return (
    <View role="alert">
      <Card outline="error">
        <Row gap="between">
          <IconDisc name="medkit-outline" tone="error" />
          <Text type="strong" tone="error" fill>
            Get help now
          </Text>
        </Row>
        <Text>{text}</Text>
        <Column gap="sm">
          <Button
            icon="call"
            label={`Call ${number ?? ANYWHERE}`}
            onPress={() => dial(number ?? ANYWHERE)}
          />
          {crisisLine && (
            <Button
              kind="secondary"
              icon="call-outline"
              label={`${crisisLine.name}: ${crisisLine.number}`}
              onPress={() => dial(crisisLine.number)}
            />
          )}
        </Column>
      </Card>
    </View>
  );
}
