import * as Apple from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { Button, Notice, Sheet, Text } from '@/components/common';
import { RADIUS } from '@/constants';
import { useAppDispatch, useTask } from '@/hooks';
import { ApiError } from '@/services/apiError';
import { signIn } from '@/store/api/session';
import type { AppleSignInInput } from '@vena/core/account';

import { HEALTH_DATA_CONSENT } from './fields';

const SIZE = { height: 52 };

/** Null if the member closed Apple's sheet. */
async function askApple(): Promise<AppleSignInInput | null> {
  const nonce = randomUUID();
  try {
    const { identityToken } = await Apple.signInAsync({
      requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    return { identityToken: identityToken ?? '', nonce };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export function AppleButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { run, problem } = useTask();
  const [newcomer, setNewcomer] = useState<AppleSignInInput | null>(null);

  async function send(proof: AppleSignInInput | null): Promise<void> {
    setNewcomer(null);
    try {
      if (proof) await dispatch(signIn('/auth/apple', proof));
    } catch (error) {
      if (!(error instanceof ApiError) || error.body.code !== 'consent_needed') throw error;
      setNewcomer(proof);
    }
  }

  return (
    <>
      <Apple.AppleAuthenticationButton
        buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={Apple.AppleAuthenticationButtonStyle.WHITE}
        cornerRadius={RADIUS.control}
        style={SIZE}
        onPress={() => void run(() => askApple().then(send))}
      />
      <Notice kind="danger" text={problem} />
      {newcomer && (
        <Sheet title={HEALTH_DATA_CONSENT.label} onClose={() => setNewcomer(null)}>
          <Text tone="secondary">{HEALTH_DATA_CONSENT.hint}</Text>
          <Button
            label="Agree and create my account"
            onPress={() => run(() => send({ ...newcomer, healthDataConsent: true }))}
          />
        </Sheet>
      )}
    </>
  );
}
