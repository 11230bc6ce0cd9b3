import * as SecureStore from 'expo-secure-store';

import type { Tokens } from '@vena/core/account';

/** Background work reads the keychain while the phone is locked; nothing moves to another device. */
export const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const KEY = 'vena.tokens';

export async function loadTokens(): Promise<Partial<Tokens>> {
  return JSON.parse((await SecureStore.getItemAsync(KEY, KEYCHAIN)) ?? '{}') as Partial<Tokens>;
}

export function saveTokens(tokens: Partial<Tokens>): Promise<void> {
  return SecureStore.setItemAsync(KEY, JSON.stringify(tokens), KEYCHAIN);
}
