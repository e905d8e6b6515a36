import { create, type AxiosError, type AxiosInstance } from 'axios';
import type { ApiError } from '@/types/api';
import { AppError } from '@/utils/errors';

export type HttpClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 45_000;

interface Authentication {
  token: string;
  onUnauthorised: () => void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

function toAppError(error: AxiosError<Partial<ApiError> | null>): AppError {
  if (!error.response) return new AppError('network_error', error.message, { cause: error });

  const { status, data } = error.response;
  return new AppError(data?.code ?? 'unexpected_error', data?.message ?? error.message, {
    status,
    fieldErrors: data?.fieldErrors,
  });
}

/**
 * Every request rejects with an AppError. The token is fixed for the client's lifetime, so work
 * that one account started can never be sent under another.
 */
export function createHttpClient(apiUrl: string, authentication?: Authentication): HttpClient {
  const httpClient = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authentication && getAuthorizationHeaders(authentication.token),
  });

  httpClient.interceptors.response.use(undefined, (error: AxiosError<ApiError>) => {
    if (error.response?.status === 401) authentication?.onUnauthorised();
    throw toAppError(error);
  });

  return httpClient;
}
