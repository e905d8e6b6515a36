import type { User } from '@/types/api';
import type { HttpClient } from './httpClient';

export interface PasswordChange {
  currentPassword?: string;
  newPassword: string;
}

export async function fetchUser(http: HttpClient): Promise<User> {
  return (await http.get<User>('/me')).data;
}

export async function changePassword(http: HttpClient, change: PasswordChange): Promise<void> {
  await http.put('/account/password', change);
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.delete('/account');
}

export async function submitReceipt(http: HttpClient, receipt: string): Promise<User> {
  return (await http.post<User>('/subscription', { receipt })).data;
}
