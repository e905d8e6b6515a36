import type { Bike, BikeInput } from '@/types/api';
import type { HttpClient } from './httpClient';

export async function fetchBikes(http: HttpClient): Promise<Bike[]> {
  return (await http.get<Bike[]>('/bikes')).data;
}

export async function createBike(http: HttpClient, input: BikeInput): Promise<Bike> {
  return (await http.post<Bike>('/bikes', input)).data;
}

export async function updateBike(
  http: HttpClient,
  bikeId: string,
  input: BikeInput,
): Promise<Bike> {
  return (await http.patch<Bike>(`/bikes/${bikeId}`, input)).data;
}

export async function deleteBike(http: HttpClient, bikeId: string): Promise<void> {
  await http.delete(`/bikes/${bikeId}`);
}
