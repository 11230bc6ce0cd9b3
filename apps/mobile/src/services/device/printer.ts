import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintedPage } from '@vena/core/print';

/** Android's receiving app may still be reading the file when the share sheet closes. */
const KEEP_FILE_MS = 5 * 60_000;
const MARGIN = 34;

/** Makes a PDF of the page and offers it to the share sheet. */
export async function printPage({ title, markup }: PrintedPage): Promise<void> {
  const { uri } = await printToFileAsync({
    html: markup,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  const file = new File(uri);
  await file.move(new File(Paths.cache, `${title}.pdf`), { overwrite: true });
  setTimeout(() => file.exists && file.delete(), KEEP_FILE_MS);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
}
