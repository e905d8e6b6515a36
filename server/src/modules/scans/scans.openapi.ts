import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { idParamsSchema } from '../../http/common.schemas.js';
import { binarySchema, describeJson, describeOperation } from '../../http/describe-operation.js';
import {
  scanListQuerySchema,
  scanPageSchema,
  scanSchema,
  scanUpdateSchema,
  scanUploadSchema,
} from './scans.schemas.js';

const jpegContent = { 'image/jpeg': { schema: binarySchema } };
const mediaContent = { ...jpegContent, 'audio/mp4': { schema: binarySchema } };

export const scanPaths: ZodOpenApiPathsObject = {
  '/scans': {
    get: describeOperation({
      operationId: 'listScans',
      summary: "List the user's scans",
      query: scanListQuerySchema,
      responses: { 200: describeJson('One page, newest first', scanPageSchema) },
    }),
    post: describeOperation({
      operationId: 'uploadScan',
      summary: 'Upload a JPEG or m4a file for analysis; a repeated id returns the existing scan',
      body: scanUploadSchema.safeExtend({ media: binarySchema }).meta({ id: 'ScanUpload' }),
      bodyMediaType: 'multipart/form-data',
      responses: { 202: describeJson('The scan', scanSchema) },
      errorCodes: [
        'not_found',
        'quota_exceeded',
        'pro_required',
        'rate_limited',
        'media_missing',
        'media_empty',
        'media_too_large',
        'media_unsupported',
        'media_corrupt',
        'image_too_many_pixels',
        'audio_too_short',
        'audio_too_long',
      ],
    }),
  },
  '/scans/{id}': {
    get: describeOperation({
      operationId: 'getScan',
      summary: 'Get a scan with its issues, action items and guide',
      params: idParamsSchema,
      responses: { 200: describeJson('The scan', scanSchema) },
      errorCodes: ['not_found'],
    }),
    patch: describeOperation({
      operationId: 'moveScan',
      summary: 'Move a scan and its service records to another bike',
      params: idParamsSchema,
      body: scanUpdateSchema,
      responses: { 200: describeJson('The moved scan', scanSchema) },
      errorCodes: ['not_found'],
    }),
    delete: describeOperation({
      operationId: 'deleteScan',
      summary: 'Delete a scan with its media and guide; usage is not restored',
      params: idParamsSchema,
      responses: { 204: { description: 'The scan is deleted' } },
      errorCodes: ['not_found'],
    }),
  },
  '/scans/{id}/retry': {
    post: describeOperation({
      operationId: 'retryScan',
      summary: "Analyse a failed scan again, under the current month's quota",
      params: idParamsSchema,
      responses: { 202: describeJson('The scan', scanSchema) },
      errorCodes: [
        'not_found',
        'scan_not_failed',
        'quota_exceeded',
        'pro_required',
        'rate_limited',
      ],
    }),
  },
  '/scans/{id}/media': {
    get: describeOperation({
      operationId: 'getScanMedia',
      summary: "Get a scan's photo or recording",
      params: idParamsSchema,
      responses: {
        200: { description: 'The file', content: mediaContent },
        206: { description: 'The requested range', content: mediaContent },
      },
      errorCodes: ['not_found'],
    }),
  },
  '/scans/{id}/thumbnail': {
    get: describeOperation({
      operationId: 'getScanThumbnail',
      summary: "Get a photo scan's thumbnail",
      params: idParamsSchema,
      responses: {
        200: { description: 'The file', content: jpegContent },
        206: { description: 'The requested range', content: jpegContent },
      },
      errorCodes: ['not_found'],
    }),
  },
};
