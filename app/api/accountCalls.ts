import type {
  Account,
  Badges,
  CampusConfig,
  CodeRequestInput,
  Person,
  ProfileInput,
  SignedIn,
  VerifyInput,
} from '@campus/contract';
import type { Call } from './client';

export const accountCalls = {
  config: (): Call<CampusConfig> => ({ method: 'GET', url: '/config', proof: 'colleges' }),
  requestCode: (data: CodeRequestInput): Call => ({ method: 'POST', url: '/auth/request-code', data }),
  verify: (data: VerifyInput): Call<SignedIn> => ({
    method: 'POST',
    url: '/auth/verify',
    data,
    proof: 'token',
  }),
  signOut: (): Call => ({ method: 'POST', url: '/auth/sign-out' }),
  me: (): Call<Account> => ({ method: 'GET', url: '/me', proof: 'id' }),
  update: (data: ProfileInput): Call<Account> => ({ method: 'PATCH', url: '/me', data, proof: 'id' }),
  remove: (): Call => ({ method: 'DELETE', url: '/me' }),
  badges: (): Call<Badges> => ({ method: 'GET', url: '/me/badges', proof: 'unread' }),
  person: (id: string): Call<Person> => ({
    method: 'GET',
    url: `/users/${encodeURIComponent(id)}`,
    proof: 'id',
  }),
  uploadPhoto: (data: FormData): Call<{ url: string }> => ({
    method: 'POST',
    url: '/media',
    data,
    proof: 'url',
  }),
};
