import { CachesDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../deviceServices';
import { deleteIfExists, writeBytes } from './files';

const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const systemFileSharer: FileSharer = {
  // The file outlives this call: on Android, `Share.open` resolves before the
  // receiving app has read it.
  async shareFile({ name, mimeType, bytes }) {
    await mkdir(SHARE_DIRECTORY);
    await writeBytes(`${SHARE_DIRECTORY}/${name}`, bytes);
    await Share.open({
      url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
      useInternalStorage: true,
    });
  },

  deleteTemporaryFiles: () => deleteIfExists(SHARE_DIRECTORY),
};
