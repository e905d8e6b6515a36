import { z } from 'zod';

const contentPartSchema = z.object({
  text: z.string().optional(),
  image_url: z.object({ url: z.string() }).optional(),
  input_audio: z.object({ data: z.string() }).optional(),
});

const requestBodySchema = z.object({
  model: z.string(),
  messages: z.tuple([
    z.object({ content: z.string() }),
    z.object({ content: z.array(contentPartSchema) }),
  ]),
});

export interface FakeModelRequest {
  schemaName: string;
  model: string;
  instructions: string;
  /** The JSON of the user message. */
  data: unknown;
  imageUrl?: string;
  audioBase64?: string;
}

export function parseCompletionRequest(body: unknown): FakeModelRequest {
  const { model, messages } = requestBodySchema.parse(body);
  const [{ content: instructions }, { content: parts }] = messages;
  const [textPart, mediaPart] = parts;
  return {
    // A request with audio has no response_format, but every system prompt names its schema.
    schemaName: instructions.match(/JSON schema "(\w+)"/)?.[1] ?? '',
    model,
    instructions,
    data: JSON.parse(textPart?.text ?? 'null'),
    imageUrl: mediaPart?.image_url?.url,
    audioBase64: mediaPart?.input_audio?.data,
  };
}

export function createCompletion(content: string | null): object {
  return {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
  };
}
