import type { ServiceRecord } from '@/types/api';
import type { HttpClient } from './httpClient';

export async function fetchServiceRecords(http: HttpClient): Promise<ServiceRecord[]> {
  return (await http.get<ServiceRecord[]>('/service-records')).data;
}

export async function createServiceRecord(
  http: HttpClient,
  record: ServiceRecord,
): Promise<ServiceRecord> {
  return (await http.post<ServiceRecord>('/service-records', record)).data;
}

export async function deleteServiceRecord(http: HttpClient, recordId: string): Promise<void> {
  await http.delete(`/service-records/${recordId}`);
}
