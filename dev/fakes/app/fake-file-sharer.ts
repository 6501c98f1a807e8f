import type { DownloadRequest } from '@weeknight/client/api/api-client.ts';
import type { FileSharer } from '@weeknight/mobile/services/file-sharer.ts';
import type { TextSharer } from '@weeknight/mobile/services/text-sharer.ts';

/** Keeps shared files in memory, and shows their names in the fake share sheet. */
export class FakeFileSharer implements FileSharer {
  readonly contentsByFileName = new Map<string, string>();
  /** Receives each downloaded file. */
  onDownload: (fileName: string, content: ArrayBuffer) => void = () => {};
  private readonly textSharer: TextSharer;

  constructor(textSharer: TextSharer) {
    this.textSharer = textSharer;
  }

  async shareJsonFile(fileName: string, content: string): Promise<void> {
    this.contentsByFileName.set(fileName, content);
    await this.textSharer.shareText(fileName);
  }

  async shareZipDownload(fileName: string, { url, headers }: DownloadRequest): Promise<void> {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
    this.onDownload(fileName, await response.arrayBuffer());
    await this.textSharer.shareText(fileName);
  }

  deleteSharedFiles(): void {
    this.contentsByFileName.clear();
  }
}
