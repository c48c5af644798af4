export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** The system's file picker. */
export interface BackupFiles {
  /** Resolves to false when the user cancels. */
  saveFile(fileName: string, text: string): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
