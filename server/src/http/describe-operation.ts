import { z } from 'zod';
import type { ZodOpenApiOperationObject, ZodOpenApiResponsesObject } from 'zod-openapi';
import { apiErrorSchema, type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from './errors.js';

interface OperationDescription {
  operationId: string;
  summary: string;
  isPublic?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  bodyMediaType?: string;
  responses: ZodOpenApiResponsesObject;
  /** The codes specific to this operation; those that any operation can return are implied. */
  errorCodes?: ErrorCode[];
}

type ResponseDescription = NonNullable<ZodOpenApiResponsesObject['default']>;

export const binarySchema = z.string().meta({ format: 'binary' });

export function describeJson(description: string, schema: z.ZodType): ResponseDescription {
  return { description, content: { 'application/json': { schema } } };
}

function describeErrors(errorCodes: ErrorCode[]): ZodOpenApiResponsesObject {
  const statuses = new Set(errorCodes.map((code) => HTTP_STATUS_BY_ERROR_CODE[code]));
  return Object.fromEntries(
    [...statuses].map((status) => {
      const codes = errorCodes.filter((code) => HTTP_STATUS_BY_ERROR_CODE[code] === status);
      return [status, describeJson(codes.join(', '), apiErrorSchema)];
    }),
  );
}

export function describeOperation({
  operationId,
  summary,
  isPublic = false,
  params,
  query,
  body,
  bodyMediaType = 'application/json',
  responses,
  errorCodes = [],
}: OperationDescription): ZodOpenApiOperationObject {
  return {
    operationId,
    summary,
    security: isPublic ? [] : [{ bearerAuth: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
    responses: {
      ...responses,
      ...describeErrors(isPublic ? errorCodes : ['unauthorised', ...errorCodes]),
      default: describeJson('Invalid request or server failure', apiErrorSchema),
    },
  };
}
