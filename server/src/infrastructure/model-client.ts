import OpenAI from 'openai';
import { z } from 'zod';
import type { Config } from '../config.js';
import { ModelError } from './model-error.js';
import { parseModelReply } from './model-reply.js';

const MAX_COMPLETION_TOKENS = 4096;
const MAX_RETRY_AFTER_SEC = 30;

type ModelConfig = Pick<
  Config,
  'MODEL_BASE_URL' | 'MODEL_NAME' | 'MODEL_API_KEY' | 'AUDIO_MODEL_NAME' | 'MODEL_TIMEOUT_MS'
>;

export interface ModelRequest<Reply> {
  schemaName: 'diagnosis' | 'guide';
  /** Strict mode needs every field to be required: use nullable(), not optional() or transform(). */
  schema: z.ZodType<Reply>;
  /** The system prompt. It never contains a user's text. */
  instructions: string;
  /** Sent as JSON in the user message. */
  data: object;
  jpegImage?: Buffer;
  /** Sends the request to AUDIO_MODEL_NAME; allowed only when acceptsAudio is true. */
  wavAudio?: Buffer;
}

interface ModelResponse<Reply> {
  reply: Reply;
  modelName: string;
}

function buildUserContent({
  data,
  jpegImage,
  wavAudio,
}: ModelRequest<unknown>): OpenAI.ChatCompletionContentPart[] {
  const parts: OpenAI.ChatCompletionContentPart[] = [{ type: 'text', text: JSON.stringify(data) }];
  if (jpegImage) {
    const url = `data:image/jpeg;base64,${jpegImage.toString('base64')}`;
    parts.push({ type: 'image_url', image_url: { url } });
  }
  if (wavAudio) {
    parts.push({
      type: 'input_audio',
      input_audio: { data: wavAudio.toString('base64'), format: 'wav' },
    });
  }
  return parts;
}

function buildRequestBody(
  request: ModelRequest<unknown>,
  model: string,
): OpenAI.ChatCompletionCreateParamsNonStreaming {
  const { $schema, ...schema } = z.toJSONSchema(request.schema);
  // llama.cpp constrains its output to response_format but never shows the schema to the model.
  const systemPrompt = `${request.instructions}

Reply with only a JSON object that matches the JSON schema "${request.schemaName}":
${JSON.stringify(schema)}`;

  return {
    model,
    stream: false,
    max_completion_tokens: MAX_COMPLETION_TOKENS,
    messages: [
      { role: 'system', content: systemPrompt },
      { role: 'user', content: buildUserContent(request) },
    ],
    // Some audio models reject response_format.
    response_format: request.wavAudio
      ? undefined
      : { type: 'json_schema', json_schema: { name: request.schemaName, strict: true, schema } },
  };
}

function toModelError(error: unknown, hasTimedOut: boolean): ModelError {
  const code = 'model_unavailable';
  if (!(error instanceof OpenAI.APIError) || error.status === undefined) {
    const message = hasTimedOut
      ? 'No complete response within MODEL_TIMEOUT_MS'
      : 'The connection to MODEL_BASE_URL failed, or its response was not JSON';
    return new ModelError(message, { code, isTransient: true });
  }

  const retryAfterSec = Number(error.headers?.get('retry-after'));
  return new ModelError(`MODEL_BASE_URL answered with HTTP ${error.status}`, {
    code,
    isTransient: error.status === 408 || error.status === 429 || error.status >= 500,
    retryAfterSec: retryAfterSec > 0 ? Math.min(retryAfterSec, MAX_RETRY_AFTER_SEC) : undefined,
  });
}

/** A client for any Chat Completions endpoint. It makes one attempt; retrying is the caller's. */
export class ModelClient {
  readonly acceptsAudio: boolean;
  private readonly openAi: OpenAI;

  constructor(private readonly config: ModelConfig) {
    this.acceptsAudio = config.AUDIO_MODEL_NAME !== undefined;
    // An omitted option would be read from an OPENAI_* environment variable.
    this.openAi = new OpenAI({
      baseURL: config.MODEL_BASE_URL,
      apiKey: config.MODEL_API_KEY ?? 'none',
      organization: null,
      project: null,
      logLevel: 'off',
      maxRetries: 0,
    });
  }

  /** Throws ModelError unless a reply that matches request.schema arrives in time. */
  async requestJson<Reply>(request: ModelRequest<Reply>): Promise<ModelResponse<Reply>> {
    const { MODEL_NAME, AUDIO_MODEL_NAME, MODEL_TIMEOUT_MS } = this.config;
    const modelName = (request.wavAudio && AUDIO_MODEL_NAME) ?? MODEL_NAME;
    // The library's own timeout option does not cover the response body, and AbortSignal.timeout()
    // would keep each finished request, with its photo, in memory until the timeout.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), MODEL_TIMEOUT_MS);

    const completion = await this.openAi.chat.completions
      .create(buildRequestBody(request, modelName), { signal: controller.signal })
      .catch((error: unknown) => {
        throw toModelError(error, controller.signal.aborted);
      })
      .finally(() => clearTimeout(timer));
    return { reply: parseModelReply(completion, request.schema), modelName };
  }
}
