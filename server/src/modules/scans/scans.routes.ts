import { type Response, Router } from 'express';
import type { Dependencies } from '../../dependencies.js';
import { idParamsSchema } from '../../http/common.schemas.js';
import { parseInput } from '../../http/parse-input.js';
import { receiveMedia } from './receive-media.js';
import { listScans } from './scan-list.js';
import { uploadScan } from './scan-upload.js';
import { getScan } from './scans.queries.js';
import {
  type Scan,
  scanListQuerySchema,
  type ScanPage,
  scanUpdateSchema,
  scanUploadSchema,
} from './scans.schemas.js';
import {
  deleteScan,
  getScanMediaPath,
  getScanThumbnailPath,
  moveScan,
  retryScan,
} from './scans.service.js';

export function createScanRouter(dependencies: Dependencies): Router {
  const router = Router();
  const sendFileOptions = { root: dependencies.mediaStorage.rootDirectory };

  router.get('/scans', async (request, response: Response<ScanPage>) => {
    const query = parseInput(scanListQuerySchema, request.query);
    response.json(await listScans(dependencies.db, request.auth.userId, query));
  });

  router.post('/scans', async (request, response: Response<Scan>) => {
    const media = await receiveMedia(request, response);
    const upload = parseInput(scanUploadSchema, request.body);
    response.status(202).json(await uploadScan(dependencies, request.auth.userId, upload, media));
  });

  router.get('/scans/:id', async (request, response: Response<Scan>) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.json(await getScan(dependencies.db, request.auth.userId, id));
  });

  router.patch('/scans/:id', async (request, response: Response<Scan>) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const { bikeId } = parseInput(scanUpdateSchema, request.body);
    response.json(await moveScan(dependencies, request.auth.userId, id, bikeId));
  });

  router.delete('/scans/:id', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    await deleteScan(dependencies, request.auth.userId, id);
    response.status(204).end();
  });

  router.post('/scans/:id/retry', async (request, response: Response<Scan>) => {
    const { id } = parseInput(idParamsSchema, request.params);
    response.status(202).json(await retryScan(dependencies, request.auth.userId, id));
  });

  router.get('/scans/:id/media', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const mediaPath = await getScanMediaPath(dependencies, request.auth.userId, id);
    response.sendFile(mediaPath, sendFileOptions);
  });

  router.get('/scans/:id/thumbnail', async (request, response) => {
    const { id } = parseInput(idParamsSchema, request.params);
    const thumbnailPath = await getScanThumbnailPath(dependencies, request.auth.userId, id);
    response.sendFile(thumbnailPath, sendFileOptions);
  });

  return router;
}
