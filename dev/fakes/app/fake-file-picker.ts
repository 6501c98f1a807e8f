import type { FilePicker, PickedFile } from '@weeknight/mobile/services/file-picker.ts';

export interface FakeFile {
  fileName: string;
  content: Uint8Array<ArrayBuffer>;
}

/** Keeps picked files in memory. */
export class FakeFilePicker implements FilePicker {
  /** Produces the user's choice, or null for a cancellation. */
  chooseFile = async (): Promise<FakeFile | null> => null;
  private readonly contentsByUri = new Map<string, Uint8Array<ArrayBuffer>>();

  async pickFile(): Promise<PickedFile | null> {
    const file = await this.chooseFile();
    if (!file) return null;
    const uri = `file:///${crypto.randomUUID()}`;
    this.contentsByUri.set(uri, file.content);
    return { uri, fileName: file.fileName, byteCount: file.content.length };
  }

  async readBytes(
    { uri }: PickedFile,
    offset: number,
    length: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const content = this.contentsByUri.get(uri);
    if (!content) throw new Error(`No file exists at ${uri}`);
    return content.slice(offset, offset + length);
  }

  deletePickedFiles(): void {
    this.contentsByUri.clear();
  }

  async pickImage(): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await this.chooseFile())?.content ?? null;
  }
}
