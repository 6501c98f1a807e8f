import type { FakeStorage } from '../../dev/fakes/client/fake-storage.ts';

/**
 * Fills a device from `sample`, the text of `storage-v1.tsv`: a key, a tab and a value per line.
 * The file stands for installed apps, so a format change needs a migration, never an edit of it.
 */
export function loadStorageSample(
  { storage, secureStorage }: { storage: FakeStorage; secureStorage: FakeStorage },
  sample: string,
) {
  for (const line of sample.trim().split('\n')) {
    const [key, value] = line.split('\t');
    storage.set(key!, value!);
  }
  secureStorage.set('v1.session', 'sample-token');
}
