import type { Scan, ScanPage, ScanSummary } from '@/types/api';
import type { QueuedScan } from '@/types/scan';
import type { HttpClient } from './httpClient';

const PAGE_SIZE = 500;

export type MediaVariant = 'media' | 'thumbnail';

export async function fetchAllScanSummaries(http: HttpClient): Promise<ScanSummary[]> {
  const summaries: ScanSummary[] = [];
  let cursor: string | null = null;
  do {
    const page: ScanPage = (await http.get('/scans', { params: { limit: PAGE_SIZE, cursor } }))
      .data;
    summaries.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return summaries;
}

export async function fetchScan(http: HttpClient, scanId: string): Promise<Scan> {
  return (await http.get<Scan>(`/scans/${scanId}`)).data;
}

function getRequestFields(queuedScan: QueuedScan): Record<string, string | number> {
  const { userId: _userId, errorCode: _errorCode, ...fields } = queuedScan;
  return Object.fromEntries(
    Object.entries(fields).flatMap(([name, value]) => (value === null ? [] : [[name, value]])),
  );
}

export async function uploadScan(
  http: HttpClient,
  queuedScan: QueuedScan,
  appendMedia: (form: FormData) => void,
): Promise<Scan> {
  const form = new FormData();
  for (const [name, value] of Object.entries(getRequestFields(queuedScan))) {
    form.append(name, String(value));
  }
  appendMedia(form);
  return (await http.post<Scan>('/scans', form)).data;
}

export async function createMeasurement(http: HttpClient, queuedScan: QueuedScan): Promise<Scan> {
  const { kind: _kind, ...measurement } = getRequestFields(queuedScan);
  return (await http.post<Scan>('/scans/measurements', measurement)).data;
}

export async function retryScan(http: HttpClient, scanId: string): Promise<Scan> {
  return (await http.post<Scan>(`/scans/${scanId}/retry`)).data;
}

export async function moveScan(http: HttpClient, scanId: string, bikeId: string): Promise<Scan> {
  return (await http.patch<Scan>(`/scans/${scanId}`, { bikeId })).data;
}

export async function deleteScan(http: HttpClient, scanId: string): Promise<void> {
  await http.delete(`/scans/${scanId}`);
}

export async function fetchThumbnailDataUri(http: HttpClient, scanId: string): Promise<string> {
  const { data } = await http.get<ArrayBuffer>(`/scans/${scanId}/thumbnail`, {
    responseType: 'arraybuffer',
  });
  const binaryText = Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join('');
  return `data:image/jpeg;base64,${btoa(binaryText)}`;
}

export function getScanMediaUrl(http: HttpClient, scanId: string, variant: MediaVariant): string {
  return http.getUri({ url: `/scans/${scanId}/${variant}` });
}
