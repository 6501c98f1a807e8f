import type { FileSharer } from '@weeknight/mobile/services/file-sharer.ts';
import type { TextSharer } from '@weeknight/mobile/services/text-sharer.ts';

/** Keeps shared files in memory, and shows their names in the fake share sheet. */
export class FakeFileSharer implements FileSharer {
  readonly contentsByFileName = new Map<string, string>();
  private readonly textSharer: TextSharer;

  constructor(textSharer: TextSharer) {
    this.textSharer = textSharer;
  }

  async shareJsonFile(fileName: string, content: string): Promise<void> {
    this.contentsByFileName.set(fileName, content);
    await this.textSharer.shareText(fileName);
  }

  deleteSharedFiles(): void {
    this.contentsByFileName.clear();
  }
}
