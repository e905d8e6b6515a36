import { del, entries, set } from 'idb-keyval';
import type { LocalMediaStorage } from '@/services/localMediaStorage';

/** Keeps files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export async function createBrowserMediaStorage(): Promise<LocalMediaStorage> {
  const files = new Map<string, { blob: Blob; uri: string }>();

  function addFile(fileName: string, blob: Blob): void {
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const [fileName, blob] of await entries<string, Blob>()) addFile(fileName, blob);

  return {
    async saveMedia(sourceUri, fileName) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(fileName, blob);
      addFile(fileName, blob);
    },

    getMediaUri: (fileName) => files.get(fileName)?.uri ?? null,

    appendMediaPart(form, fileName, mimeType) {
      const file = files.get(fileName);
      if (file) form.append('media', new Blob([file.blob], { type: mimeType }), fileName);
    },

    async deleteMedia(isMatch) {
      const fileNames = [...files.keys()].filter(isMatch);
      fileNames.forEach((fileName) => files.delete(fileName));
      await Promise.all(fileNames.map((fileName) => del(fileName)));
    },
  };
}
