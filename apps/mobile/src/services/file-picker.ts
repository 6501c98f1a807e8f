/** The app's own copy of a file that the user chose. It can be stored, and outlives a restart. */
export interface PickedFile {
  uri: string;
  fileName: string;
  byteCount: number;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Rejects if the system has deleted the copy to free space. */
  readBytes(file: PickedFile, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  deletePickedFiles(): void;
  /** Resolves to a photo from the library, scaled for upload, or to null if the user cancels. */
  pickImage(): Promise<Uint8Array<ArrayBuffer> | null>;
}
