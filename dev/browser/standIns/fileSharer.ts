import type {
  FileSharer,
  SharedFile,
} from '../../../src/services/deviceServices';
import { showSystemDialog } from '../systemDialog';

const objectUrls = new Set<string>();

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(
    new Blob([bytes.slice()], { type: mimeType }),
  );
  objectUrls.add(link.href);
  link.click();
}

export const fileSharer: FileSharer = {
  async shareFile(file) {
    const shouldSave = await showSystemDialog({
      title: 'Share',
      message: file.name,
      resultsByLabel: { 'Save to Files': true, Cancel: false },
    });
    if (shouldSave) {
      downloadFile(file);
    }
  },

  async deleteTemporaryFiles() {
    objectUrls.forEach(url => URL.revokeObjectURL(url));
    objectUrls.clear();
  },
};
