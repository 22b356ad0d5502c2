import { File } from 'expo-file-system';
import { Orientation, printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { APP_NAME } from '@/lib/appName';

import { createScratchFolder, fileIn } from '../files/scratch';
import type { Printing, Printout } from './types';

/** How iOS reports a dialog that was closed without printing. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

/** It holds the user's words, so it goes where the next start clears it away. */
async function pdfOf(printout: Printout) {
  const { uri } = await printToFileAsync(printout);
  const pdf = fileIn(createScratchFolder(), `${APP_NAME}.pdf`);
  await new File(uri).move(pdf);
  return pdf.uri;
}

export const createPrinting = (): Printing => ({
  // Given the HTML itself, Android would lay it out again for whatever paper its dialog starts on.
  print: async (printout) =>
    printAsync({ uri: await pdfOf(printout), orientation: Orientation.landscape }).catch(
      (error: { code?: string }) => {
        if (error.code !== CANCELLED) throw error;
      },
    ),
  savePdf: async (printout) =>
    shareAsync(await pdfOf(printout), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
});
