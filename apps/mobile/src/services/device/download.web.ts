import { call } from '../http';

const KEEP_LINK_MS = 60_000;

export async function downloadFile(path: string, name: string): Promise<void> {
  const href = URL.createObjectURL(
    await call<Blob>({ url: path, responseType: 'blob', timeout: 0 })
  );
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_LINK_MS);
}
