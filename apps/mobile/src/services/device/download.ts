import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { SERVER_URL } from '@/config';

import { call, getAccessToken } from '../http';
import { removeSoon } from './leftovers';

/** Streams a file from the server to disk, and offers it to the share sheet. */
export async function downloadFile(path: string, name: string): Promise<void> {
  // Renews a stale token, which the download cannot do for itself.
  await call({ url: '/me' });
  const file = new File(Paths.cache, name);
  await File.downloadFileAsync(SERVER_URL + path, file, {
    headers: { Authorization: `Bearer ${await getAccessToken()}` },
    idempotent: true,
  });
  await shareAsync(file.uri, { dialogTitle: name }).finally(() => removeSoon(file));
}
