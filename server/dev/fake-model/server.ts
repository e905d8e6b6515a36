import express, { type RequestHandler } from 'express';
import { type HttpListener, listen } from '../../src/http/listen.js';
import { createCompletion, parseCompletionRequest } from './protocol.js';
import { createReply } from './replies.js';
import type { FakeModelSettings } from './settings.js';

export const FAKE_MODEL_NAME = 'Sample results (not a real diagnosis)';

const DEFAULT_DELAY_MS = 1_500;
/** Longer than the 45 s after which the app offers "Retry" and "Save for later". */
export const SLOW_DELAY_MS = 50_000;

interface ModelEndpoint extends HttpListener {
  baseUrl: string;
}

export interface FakeModel extends ModelEndpoint {
  state: { settings: FakeModelSettings };
}

/** Serves Chat Completions requests on an ephemeral loopback port. */
export async function startModelEndpoint(handleCompletion: RequestHandler): Promise<ModelEndpoint> {
  const app = express().post(
    '/v1/chat/completions',
    express.json({ limit: '10mb' }),
    handleCompletion,
  );
  const listener = await listen(app, 0, '127.0.0.1');
  return { ...listener, baseUrl: `http://127.0.0.1:${listener.port}/v1` };
}

export async function startFakeModel(initialSettings: FakeModelSettings): Promise<FakeModel> {
  const state = { settings: initialSettings };

  const endpoint = await startModelEndpoint((request, response) => {
    const { settings } = state;
    const modelRequest = parseCompletionRequest(request.body);
    const completion = createCompletion(JSON.stringify(createReply(modelRequest, settings)));
    const isSlow = settings.scenario === 'slow' && modelRequest.schemaName === 'diagnosis';

    const timer = setTimeout(
      () => {
        if (settings.scenario === 'server_error') response.sendStatus(500);
        else response.json(completion);
      },
      settings.delayMs ?? (isSlow ? SLOW_DELAY_MS : DEFAULT_DELAY_MS),
    );
    response.on('close', () => clearTimeout(timer));
  });
  return { ...endpoint, state };
}
