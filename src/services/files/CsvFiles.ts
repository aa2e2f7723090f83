export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface CsvFiles {
  /** Opens the system's file picker. Resolves to undefined if the seller cancels. */
  pickFile(): Promise<PickedFile | undefined>;
  /** Offers `text` as a file through the share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
}
