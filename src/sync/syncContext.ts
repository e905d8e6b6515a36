import type { QueryClient } from '@tanstack/react-query';
import type { HttpClient } from '@/api/httpClient';
import type { AppServices } from '@/services/appServices';

/** What the sync functions need, all bound to one signed-in user. */
export interface SyncContext {
  userId: string;
  http: HttpClient;
  queryClient: QueryClient;
  services: AppServices;
  /** Aborted when the session ends. */
  signal: AbortSignal;
}
