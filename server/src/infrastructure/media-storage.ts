import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaFile {
  extension: 'jpg' | 'm4a';
  content: Buffer;
  thumbnail?: Buffer;
}

export function createMediaPath(userId: string, { extension }: MediaFile): string {
  return `${userId}/${randomUUID()}.${extension}`;
}

export function getThumbnailPath(mediaPath: string): string {
  return `${mediaPath}.thumbnail.jpg`;
}

/** Files under rootDirectory, to which every mediaPath is relative. */
export class MediaStorage {
  readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory);
  }

  /** Resolves once the files are flushed to disk. */
  async saveMedia(mediaPath: string, { content, thumbnail }: MediaFile): Promise<void> {
    await mkdir(this.resolvePath(path.dirname(mediaPath)), { recursive: true });
    await writeFile(this.resolvePath(mediaPath), content, { flush: true });
    if (thumbnail) {
      await writeFile(this.resolvePath(getThumbnailPath(mediaPath)), thumbnail, { flush: true });
    }
  }

  async readMedia(mediaPath: string): Promise<Buffer> {
    return readFile(this.resolvePath(mediaPath));
  }

  /** Also deletes the thumbnail. */
  async deleteMedia(mediaPath: string): Promise<void> {
    await rm(this.resolvePath(mediaPath), { force: true });
    await rm(this.resolvePath(getThumbnailPath(mediaPath)), { force: true });
  }

  async deleteUserMedia(userId: string): Promise<void> {
    // An upload in progress may add a file between the listing and the removal of the directory.
    await rm(this.resolvePath(userId), { recursive: true, force: true, maxRetries: 3 });
  }

  private resolvePath(relativePath: string): string {
    return path.join(this.rootDirectory, relativePath);
  }
}
