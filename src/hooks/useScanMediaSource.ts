import { useMemo } from 'react';
import { getAuthorizationHeaders } from '@/api/httpClient';
import { getScanMediaUrl, type MediaVariant } from '@/api/scans';
import type { ScanKind } from '@/types/api';
import { getMediaFileName } from '@/utils/scans';
import { useActiveSession } from './useActiveSession';

/** Accepted by both expo-image and expo-audio. */
interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

/** The phone's own copy of the scan's photo or recording while it has one, else the server's. */
export function useScanMediaSource(
  scan: { id: string; kind: ScanKind },
  variant: MediaVariant,
): MediaSource {
  const { http, services, token, userId } = useActiveSession();
  const localUri = services.mediaStorage.getMediaUri(getMediaFileName(scan));

  return useMemo(
    () =>
      localUri
        ? { uri: localUri }
        : {
            uri: getScanMediaUrl(http, scan.id, variant),
            headers: getAuthorizationHeaders(token),
            cacheKey: `${userId}/${scan.id}/${variant}`,
          },
    [http, localUri, scan.id, token, userId, variant],
  );
}
