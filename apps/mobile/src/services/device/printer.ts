import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrintedPage } from '@vena/core/print';

import { removeSoon } from './leftovers';

const MARGIN = 34;

/** Makes a PDF of the page and offers it to the share sheet. */
export async function printPage({ title, markup }: PrintedPage): Promise<void> {
  const { uri } = await printToFileAsync({
    html: markup,
    margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  });
  const file = new File(uri);
  await file.move(new File(Paths.cache, `${title}.pdf`), { overwrite: true });
  removeSoon(file);
  await shareAsync(file.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
}
