import { mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../deviceServices';
import { deleteIfExists, TEMPORARY_DIRECTORY, writeBytes } from './files';

export const systemFileSharer: FileSharer = {
  // The file outlives this call: on Android, `Share.open` resolves before the
  // receiving app has read it.
  async shareFile({ name, mimeType, bytes }) {
    await mkdir(TEMPORARY_DIRECTORY);
    await writeBytes(`${TEMPORARY_DIRECTORY}/${name}`, bytes);
    await Share.open({
      url: `file://${TEMPORARY_DIRECTORY}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
      useInternalStorage: true,
    });
  },

  deleteTemporaryFiles: () => deleteIfExists(TEMPORARY_DIRECTORY),
};
