import { ERROR_STATUS, errorSchema, type ErrorBody, type ErrorCode } from '@campus/contract';
import { create, type AxiosResponse } from 'axios';
import type { Pace } from './pace';

/** One call to the API. */
export interface Call<Reply = null> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: Record<string, unknown>;
  data?: object;
  /** A field that the reply must have, which tells it from a Wi-Fi login page. Without one, it must be a 204. */
  proof?: keyof Reply & string;
}

export interface CallOptions {
  idempotencyKey?: string;
  /** Hears what share of an upload has left. */
  onProgress?: (share: number) => void;
}

/** The API's refusal, or `offline` where no reply of the API's came. */
export interface Failure extends Omit<ErrorBody, 'code'> {
  code: ErrorCode | 'offline';
}

export type Outcome<Reply> = { data: Reply; error?: undefined } | { error: Failure; data?: undefined };

export type Client = <Reply>(call: Call<Reply>, options?: CallOptions) => Promise<Outcome<Reply>>;

export const OFFLINE: Failure = {
  code: 'offline',
  message: 'Can’t reach the server. This needs a connection.',
};

/** Whether the same call may well succeed later, with nothing changed. */
export function isPassing({ code }: Failure): boolean {
  return code === 'offline' || ERROR_STATUS[code] >= 500;
}

function outcomeOf<Reply>({ status, data }: AxiosResponse<unknown>, { proof }: Call<Reply>): Outcome<Reply> {
  if (status >= 400) return { error: errorSchema.safeParse(data).data ?? OFFLINE };
  if (!proof) return status === 204 ? { data: null as Reply } : { error: OFFLINE };
  return typeof data === 'object' && data && proof in data ? { data: data as Reply } : { error: OFFLINE };
}

interface ClientSetup {
  serverUrl: string;
  pace: Pace;
  getToken: () => string | null;
  /** Hears how each call ended, and with which token it was made. */
  onOutcome: (failure: Failure | undefined, token: string | null) => void;
}

/** The one HTTP client. Its calls never throw. */
export function createClient({ serverUrl, pace, getToken, onOutcome }: ClientSetup): Client {
  const http = create({ baseURL: serverUrl, validateStatus: null });

  return async <Reply>(call: Call<Reply>, { idempotencyKey, onProgress }: CallOptions = {}) => {
    const token = getToken();
    const isUpload = call.data instanceof FormData;
    const outcome = await http
      .request<unknown>({
        method: call.method,
        url: call.url,
        params: call.params,
        data: call.data ?? (call.method === 'POST' || call.method === 'PUT' ? {} : undefined),
        timeout: isUpload ? pace.uploadTimeout : pace.replyTimeout,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        },
        onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
      })
      .then(
        (response) => outcomeOf(response, call),
        (): Outcome<Reply> => ({ error: OFFLINE }),
      );
    onOutcome(outcome.error, token);
    return outcome;
  };
}
