import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

import { KEYCHAIN } from './tokenStore';

const KEY_NAME = 'vena.cacheKey';
let key: Promise<AESEncryptionKey> | undefined;

async function findOrCreateKey(): Promise<AESEncryptionKey> {
  const kept = await SecureStore.getItemAsync(KEY_NAME, KEYCHAIN);
  if (kept) return AESEncryptionKey.import(kept, 'base64');
  const made = await AESEncryptionKey.generate();
  await SecureStore.setItemAsync(KEY_NAME, await made.encoded('base64'), KEYCHAIN);
  return made;
}

/** Keeps text on the device under AES-256-GCM, with the key in the secure store. */
export async function writeSealed(name: string, text: string): Promise<void> {
  const sealed = await aesEncryptAsync(
    new TextEncoder().encode(text),
    await (key ??= findOrCreateKey())
  );
  await AsyncStorage.setItem(name, await sealed.combined('base64'));
}

export async function readSealed(name: string): Promise<string | null> {
  const stored = await AsyncStorage.getItem(name);
  if (stored === null) return null;
  const plain = await aesDecryptAsync(
    AESSealedData.fromCombined(stored),
    await (key ??= findOrCreateKey())
  );
  return new TextDecoder().decode(plain);
}

export function removeSealed(name: string): Promise<void> {
  return AsyncStorage.removeItem(name);
}
