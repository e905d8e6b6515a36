import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError, ValidationError } from '../../http/errors.js';

const MAX_MEDIA_BYTES = 2 * 1024 * 1024;
/** Smaller bodies are read to their end first, because some clients fail on an earlier response. */
const MAX_DRAINED_BODY_BYTES = 16 * 1024 * 1024;

// Held in memory, so an aborted or refused upload leaves no file.
const parseMultipartBody = promisify(
  multer({
    limits: { fileSize: MAX_MEDIA_BYTES, files: 1, fields: 16, fieldSize: 8 * 1024 },
  }).single('media'),
);

function createTooLargeError(): ApiError {
  return new ApiError('media_too_large', `media must be at most ${MAX_MEDIA_BYTES} bytes`);
}

function toUploadError(error: unknown): ApiError {
  if (!(error instanceof multer.MulterError)) {
    return new ValidationError({ body: 'Must be complete multipart/form-data' });
  }
  return error.code === 'LIMIT_FILE_SIZE'
    ? createTooLargeError()
    : new ValidationError({ [error.field ?? 'body']: error.message });
}

/** Returns the file in the media field, and leaves the text fields in request.body. */
export async function receiveMedia(request: Request, response: Response): Promise<Buffer> {
  if (Number(request.get('Content-Length')) > MAX_DRAINED_BODY_BYTES) throw createTooLargeError();

  await parseMultipartBody(request, response).catch((error: unknown) => {
    throw toUploadError(error);
  });

  if (!request.file) throw new ApiError('media_missing', 'The request has no file named media');
  if (request.file.size === 0) throw new ApiError('media_empty', 'media has 0 bytes');
  return request.file.buffer;
}
