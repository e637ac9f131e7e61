import type { HttpClient } from './client';
import type { Schemas } from './types';

export type SignInResult = Schemas['SignInResult'];

export async function requestCode(
  http: HttpClient,
  email: string,
): Promise<Schemas['CodeReceipt']> {
  return (await http.post('/auth/request-code', { email })).data;
}

export async function verifyCode(
  http: HttpClient,
  body: Schemas['CodeVerification'],
): Promise<SignInResult> {
  return (await http.post('/auth/verify', body)).data;
}

export async function revokeSession(http: HttpClient): Promise<void> {
  await http.post('/auth/sign-out');
}
