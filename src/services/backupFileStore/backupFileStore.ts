export interface PickedFile {
  /** Known without reading the file. */
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

/** Moves backup files out of and into the app. */
export interface BackupFileStore {
  /** Opens the share sheet. It also resolves when the user closes the sheet without sharing. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Opens the file picker. Resolves to undefined when the user cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Removes the app's own copy of the last shared file. */
  clear(): Promise<void>;
}
