import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';

import type { BackupFiles, PickedFile } from '../BackupFiles';

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

async function saveFile(fileName: string, text: string): Promise<boolean> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    // If fileName exists, the document provider adds a suffix instead of overwriting it.
    directory.createFile(fileName, 'application/json').write(text);
    return true;
  } catch (error) {
    if (isPickerCancellation(error)) return false;
    throw error;
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME type filter: providers disagree on the type of a .json file. No copy: the file can be of any size.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const document = assets?.[0];
  if (document === undefined) return null;
  const file = new File(document.uri);
  return { name: document.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

export const deviceBackupFiles: BackupFiles = { saveFile, pickFile };
