import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from '../src/host';
import { assertFreeSpace } from './diskSpace';
import { deleteIfExists, listFileNames } from './fileSystem';
import { writeAtomically } from './temporaryFiles';

const DIRECTORY_NAME = 'photos';

/** `uri` is relative, because iOS moves the documents directory when the app is updated. */
function getPhotoFile(uri: string): File {
  return new File(Paths.document, DIRECTORY_NAME, uri);
}

export const photos: PhotoStore = {
  listUris: async () => listFileNames(new Directory(Paths.document, DIRECTORY_NAME)),

  async read(uri) {
    const file = getPhotoFile(uri);
    return file.exists ? file.bytes() : null;
  },

  async write(uri, jpeg) {
    assertFreeSpace(jpeg.byteLength);
    writeAtomically(getPhotoFile(uri), jpeg);
  },

  remove: async (uri) => deleteIfExists(getPhotoFile(uri)),
};
