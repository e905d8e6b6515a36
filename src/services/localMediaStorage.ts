import { Directory, File, Paths } from 'expo-file-system';

/**
 * Durable storage for the photos and recordings of queued scans. The iOS container path changes
 * on update, so files are addressed by fileName and never by a stored uri.
 */
export interface LocalMediaStorage {
  saveMedia(sourceUri: string, fileName: string): Promise<void>;
  /** Null when the file does not exist. */
  getMediaUri(fileName: string): string | null;
  /** Adds the file to a multipart request as its `media` part. */
  appendMediaPart(form: FormData, fileName: string, mimeType: string): void;
  deleteMedia(isMatch: (fileName: string) => boolean): Promise<void>;
}

function getMediaDirectory(): Directory {
  const directory = new Directory(Paths.document, 'scan-media');
  directory.create({ idempotent: true });
  return directory;
}

function getMediaFile(fileName: string): File {
  return new File(Paths.document, 'scan-media', fileName);
}

export const deviceMediaStorage: LocalMediaStorage = {
  // A copy leaves the rider's preview intact when a later step of queueing fails.
  async saveMedia(sourceUri, fileName) {
    await new File(sourceUri).copy(new File(getMediaDirectory(), fileName));
  },

  getMediaUri(fileName) {
    const file = getMediaFile(fileName);
    return file.exists ? file.uri : null;
  },

  appendMediaPart(form, fileName, mimeType) {
    form.append('media', { uri: getMediaFile(fileName).uri, name: fileName, type: mimeType });
  },

  async deleteMedia(isMatch) {
    for (const file of getMediaDirectory().list()) {
      if (isMatch(file.name)) file.delete();
    }
  },
};
