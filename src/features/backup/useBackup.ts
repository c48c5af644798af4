import { useState } from 'react';
import { toast } from 'sonner-native';

import { useServices } from '../../services/ServicesProvider';
import { SAVE_FAILURE_MESSAGES, useConfiguration, useConfigurationState } from '../configuration/ConfigurationProvider';
import { useCoreValue } from '../storedData/useCoreValue';
import { applyBackup, type ImportFailure } from './applyBackup';
import { readBackupFile, serializeBackup, type Backup } from './backupFormat';

export interface PendingImport {
  fileName: string;
  backup: Backup;
}

type BackupState =
  | { status: 'idle' | 'exporting' | 'importing' }
  | ({ status: 'confirming' } & PendingImport)
  | { status: 'failed'; title: string; description: string };

interface BackupController {
  state: BackupState;
  currentBackup: Backup;
  exportBackup: () => Promise<void>;
  pickBackup: () => Promise<void>;
  confirmImport: (pendingImport: PendingImport) => Promise<void>;
  cancelImport: () => void;
}

const IMPORT_FAILURE_MESSAGES: Record<ImportFailure, string> = {
  ...SAVE_FAILURE_MESSAGES,
  rollbackFailed: 'Everything but one-handed mode was imported. Free up some storage and import it again.',
};

function createFileName(): string {
  return `function-key-keyboard-${new Date().toISOString().slice(0, 'YYYY-MM-DD'.length)}.json`;
}

function createImportFailure(fileName: string, description: string): BackupState {
  return { status: 'failed', title: `Couldn’t import ${fileName}`, description };
}

export function useBackup(): BackupController {
  const { backupFiles, companion } = useServices();
  const configuration = useConfiguration();
  const updateConfiguration = useConfigurationState((state) => state.updateConfiguration);
  const { oneHanded } = useCoreValue('keyboardState');
  const [state, setState] = useState<BackupState>({ status: 'idle' });
  const currentBackup: Backup = { configuration, oneHandedSide: oneHanded };

  async function exportBackup(): Promise<void> {
    setState({ status: 'exporting' });
    try {
      if (await backupFiles.saveFile(createFileName(), serializeBackup(currentBackup))) toast.success('Backup saved');
      setState({ status: 'idle' });
    } catch {
      setState({
        status: 'failed',
        title: 'Couldn’t save the backup',
        description: 'Choose another folder, or free up some storage.',
      });
    }
  }

  async function pickBackup(): Promise<void> {
    setState({ status: 'importing' });
    try {
      const file = await backupFiles.pickFile();
      if (file === null) return cancelImport();
      const result = await readBackupFile(file);
      setState(
        result.isValid
          ? { status: 'confirming', fileName: file.name, backup: result.value }
          : createImportFailure(file.name, result.problem),
      );
    } catch {
      setState({
        status: 'failed',
        title: 'Couldn’t open the file',
        description: 'Copy it to this device and try again.',
      });
    }
  }

  async function confirmImport({ fileName, backup }: PendingImport): Promise<void> {
    setState({ status: 'importing' });
    const result = await applyBackup(backup, currentBackup, updateConfiguration, companion);
    if (result === 'saved') toast.success('Backup imported');
    setState(result === 'saved' ? { status: 'idle' } : createImportFailure(fileName, IMPORT_FAILURE_MESSAGES[result]));
  }

  function cancelImport(): void {
    setState({ status: 'idle' });
  }

  return { state, currentBackup, exportBackup, pickBackup, confirmImport, cancelImport };
}
