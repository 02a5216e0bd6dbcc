import { Directory, File, Paths } from 'expo-file-system';
import type { Journal } from '../src/host';
import { deleteIfExists, listFileNames } from './fileSystem';
import { writeAtomically } from './temporaryFiles';

const DIRECTORY_NAME = 'journal';

function getEntryFile(key: string): File {
  return new File(Paths.document, DIRECTORY_NAME, key);
}

export const journal: Journal = {
  listKeys: () => listFileNames(new Directory(Paths.document, DIRECTORY_NAME)),

  read(key) {
    const file = getEntryFile(key);
    return file.exists ? file.textSync() : null;
  },

  write: (key, text) => writeAtomically(getEntryFile(key), text),

  remove: (key) => deleteIfExists(getEntryFile(key)),
};
