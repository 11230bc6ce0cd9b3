import { getDocumentAsync } from 'expo-document-picker';

export async function readPickedFile<Value>(
  read: (next: () => Promise<Uint8Array | undefined>) => Promise<Value>
): Promise<Value | null> {
  const reader = (await getDocumentAsync({ base64: false })).assets?.[0]?.file
    ?.stream()
    .getReader();
  return reader
    ? read(async () => (await reader.read()).value).finally(() => void reader.cancel())
    : null;
}
