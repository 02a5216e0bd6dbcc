// Follows expo-print 57.0.2.
import { randomUUID } from 'node:crypto';
import type { FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';
import { fakePhone } from './fakePhone';
import { createCodedError, neverSettle } from './nativeResults';

export async function printToFileAsync(options: FilePrintOptions) {
  fakePhone.printToFileCalls.push(options);
  if (fakePhone.printToFileAnswer === 'hang') return neverSettle();
  if (fakePhone.printToFileAnswer === 'fail')
    throw createCodedError('ERR_PDF_SAVING', 'Error occurred while saving the PDF');
  const uri = `${fakePhone.containerUri}/cache/Print/${randomUUID()}.pdf`;
  fakePhone.disk.write(uri, await fakePhone.renderPdf(options));
  return { uri, numberOfPages: 1 };
}

export async function printAsync({ uri }: { uri: string }) {
  const file = fakePhone.readNamedFile(uri);
  if (fakePhone.printDialogAnswer === 'print') fakePhone.printedFiles.push(file);
  else if (Platform.OS === 'ios') throw createCodedError('ERR_PRINT_INCOMPLETE', 'Printing did not complete');
}
