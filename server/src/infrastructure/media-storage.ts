import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaFile {
  extension: 'jpg' | 'm4a';
  content: Buffer;
  thumbnail?: Buffer;
}

export function getThumbnailPath(mediaPath: string): string {
  return `${mediaPath}.thumbnail.jpg`;
}

/** Files under one directory. A mediaPath is `<userId>/<random UUID>.<extension>`. */
export class MediaStorage {
  readonly rootDirectory: string;

  constructor(rootDirectory: string) {
    this.rootDirectory = path.resolve(rootDirectory);
  }

  /** Returns the new mediaPath once the files are flushed to disk. */
  async saveMedia(userId: string, { extension, content, thumbnail }: MediaFile): Promise<string> {
    const mediaPath = `${userId}/${randomUUID()}.${extension}`;
    await mkdir(this.resolvePath(userId), { recursive: true });
    try {
      await writeFile(this.resolvePath(mediaPath), content, { flush: true });
      if (thumbnail) {
        await writeFile(this.resolvePath(getThumbnailPath(mediaPath)), thumbnail, { flush: true });
      }
    } catch (error) {
      await this.deleteMedia(mediaPath);
      throw error;
    }
    return mediaPath;
  }

  async readMedia(mediaPath: string): Promise<Buffer> {
    return readFile(this.resolvePath(mediaPath));
  }

  /** Also deletes the thumbnail. A measurement's mediaPath is null. */
  async deleteMedia(mediaPath: string | null): Promise<void> {
    if (mediaPath === null) return;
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
