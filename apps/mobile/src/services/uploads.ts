import type { Upload } from '@vena/core/uploads';

import { toFilePart, type PickedFile } from './device/filePart';
import { call } from './http';
import { resource, type Resource } from './resource';

const READING_LIMIT_MS = 10 * 60_000;

interface SendOptions {
  password?: string;
  signal?: AbortSignal;
  onProgress?: (share: number) => void;
}

export async function sendFiles<Answer = Upload>(
  url: string,
  files: PickedFile[],
  { password, signal, onProgress }: SendOptions = {}
): Promise<Answer> {
  const data = new FormData();
  if (password) data.append('password', password);
  for (const file of files) data.append('file', await toFilePart(file));
  return call({
    method: 'POST',
    url,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
    timeout: READING_LIMIT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  });
}

export function uploadResource(fileId: string): Resource<{ types: string[]; pageCount: number }> {
  return resource(`/uploads/${fileId}`);
}

/** A picture behind the sign-in, as a data address. It is never cached on the device. */
export async function fetchPicture(url: string): Promise<string> {
  const blob = await call<Blob>({ url, responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('A picture could not be read'));
    reader.readAsDataURL(blob);
  });
}
