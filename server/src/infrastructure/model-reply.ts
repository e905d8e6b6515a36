import { z } from 'zod';
import { InvalidModelReplyError } from './model-error.js';

const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** Without response_format, a model may put reasoning, prose or a code fence around the object. */
function extractJsonObject(content: string): unknown {
  const answer = content.replace(/^[\s\S]*<\/think>/, '');
  const json = answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
  try {
    // PostgreSQL cannot store NUL.
    return JSON.parse(json, (_key, value: unknown) =>
      typeof value === 'string' ? value.replaceAll('\0', '') : value,
    );
  } catch {
    throw new InvalidModelReplyError('The reply contains no complete JSON object');
  }
}

export function parseModelReply<Reply>(completion: unknown, schema: z.ZodType<Reply>): Reply {
  const parsedCompletion = completionSchema.safeParse(completion);
  if (!parsedCompletion.success) {
    throw new InvalidModelReplyError('The response has no choices[0].message.content');
  }

  const { content } = parsedCompletion.data.choices[0].message;
  const reply = schema.safeParse(extractJsonObject(content));
  if (!reply.success) {
    const problems = reply.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new InvalidModelReplyError(
      `The reply does not match its schema (${problems.join('; ')})`,
    );
  }
  return reply.data;
}
