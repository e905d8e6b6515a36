import type { Connectivity } from '@/services/connectivity';
import { getPreviewOption } from './previewOptions';

/** Starts online: a computer without a network still reaches an API on localhost. */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const abortController = new AbortController();
    const { signal } = abortController;
    listener(!getPreviewOption('isOffline'));
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    return () => abortController.abort();
  },
};
