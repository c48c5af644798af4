import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { documentModule } from '../../../modules/keyboard';
import type { BackupFiles, PickedFile } from '../BackupFiles';

async function saveFile(fileName: string, text: string): Promise<boolean> {
  const uri = await documentModule.createDocument(fileName, 'application/json');
  if (uri === null) return false;
  await documentModule.writeDocument(uri, text);
  return true;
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
