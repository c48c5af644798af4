import type { BackupFiles, PickedFile } from '../../src/services/BackupFiles';
import { requireCapability } from '../device/requireCapability';

function createPickedFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** Stands in for the system's file picker with a download and a file input. */
export const browserBackupFiles: BackupFiles = {
  async saveFile(fileName, text) {
    await requireCapability('canAccessFiles');
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    return true;
  },

  async pickFile() {
    await requireCapability('canAccessFiles');
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file === undefined ? null : createPickedFile(file);
  },
};
