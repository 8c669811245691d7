export interface PickedFile {
  name: string;
  /** Known before the file is read, so an oversized one can be refused. */
  sizeBytes: number;
  /** Can be called once. */
  readBytes: () => Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Files {
  /** Resolves with null when the user cancels. Any file can be picked. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}
