import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

const PIECE_BYTES = 1 << 20;

/** Lets the member pick a file and hands `read` the way to its next bytes, so a huge one is never in memory whole. */
export async function readPickedFile<Value>(
  read: (next: () => Promise<Uint8Array | undefined>) => Promise<Value>
): Promise<Value | null> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  const handle = copy.open();
  try {
    return await read(async () => {
      // Reading is synchronous, so the screen needs a turn between pieces.
      await new Promise(resolve => setTimeout(resolve, 0));
      const bytes = handle.readBytes(PIECE_BYTES);
      return bytes.length ? bytes : undefined;
    });
  } finally {
    handle.close();
    copy.delete();
  }
}
