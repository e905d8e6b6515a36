import type { AuthResponse, LinkAuthResponse } from '@/types/api';
import type { HttpClient } from './httpClient';

export interface Credentials {
  email: string;
  password: string;
}

export async function signUp(http: HttpClient, credentials: Credentials): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/signup', credentials)).data;
}

export async function logIn(http: HttpClient, credentials: Credentials): Promise<AuthResponse> {
  return (await http.post<AuthResponse>('/auth/login', credentials)).data;
}

export async function logOut(http: HttpClient): Promise<void> {
  await http.post('/auth/logout');
}

export async function requestSignInLink(http: HttpClient, email: string): Promise<void> {
  await http.post('/auth/link', { email });
}

export async function verifySignInLink(http: HttpClient, token: string): Promise<LinkAuthResponse> {
  return (await http.post<LinkAuthResponse>('/auth/link/verify', { token })).data;
}
