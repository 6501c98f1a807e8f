import type { FakeFile } from '../fakes/app/fake-file-picker.ts';

/** Opens the browser's file dialog. Resolves to null if the user cancels it. */
export async function chooseBrowserFile(): Promise<FakeFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file ? { fileName: file.name, content: new Uint8Array(await file.arrayBuffer()) } : null;
}

export function saveBrowserFile(fileName: string, content: ArrayBuffer): void {
  const href = URL.createObjectURL(new Blob([content]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
