import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactNode } from 'react';
import { Platform, Share } from 'react-native';

import { Loaded } from '@/components/app/Loaded';
import { Button, Card, Screen, Section, SplitRow, Text } from '@/components/common';
import { SERVER_URL } from '@/config';
import { useResource } from '@/hooks';
import { WALLET } from '@/services/shop';
import { formatCode, formatPrice, REFERRAL_CREDIT_CENTS } from '@vena/core/shop';

import { FriendCodeForm } from './CodeForm';

export function ReferralScreen(): ReactNode {
  const wallet = useResource(WALLET);
  const [copied, setCopied] = useState(false);
  return (
    <Screen title="Invite a friend">
      <Loaded state={wallet}>
        {({ referralCode, creditsCents, mayBeReferred }) => {
          const code = formatCode(referralCode);
          const message = `I read my blood tests with Vena. Sign up at ${SERVER_URL} with my code ${code}.`;
          return (
            <>
              <Card feature>
                <Text tone="secondary">{`When a friend who used your code gets their first lab results, you get ${formatPrice(REFERRAL_CREDIT_CENTS)} towards your next test.`}</Text>
                <Text type="value" centred selectable testID="referral-code">
                  {code}
                </Text>
                {Platform.OS !== 'web' && (
                  <Button
                    icon="share-outline"
                    label="Share"
                    onPress={() => Share.share({ message })}
                  />
                )}
                <Button
                  kind="secondary"
                  icon={copied ? 'checkmark' : 'copy-outline'}
                  label={copied ? 'Copied' : 'Copy an invitation'}
                  onPress={() => setStringAsync(message).then(setCopied)}
                />
              </Card>
              <Card>
                <SplitRow>
                  <Text type="label">Your credit</Text>
                  <Text type="value">{formatPrice(creditsCents)}</Text>
                </SplitRow>
              </Card>
              {mayBeReferred && (
                <Section title="Were you invited?">
                  <FriendCodeForm />
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
