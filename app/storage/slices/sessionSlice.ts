import type { Account, SignedIn } from '@campus/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Failure } from '@/api/client';
import { accountEndpoints } from '../cache/accountEndpoints';

export interface SessionState {
  /** Stays while the student verifies again, so that what they stored stays theirs. */
  user: Account | null;
  /** Saved in the device's vault, never with the rest of the state. */
  token: string | null;
  /** Whether the session ended because the yearly check is due. */
  lapsed: boolean;
}

const initialState: SessionState = { user: null, token: null, lapsed: false };
const { me, updateProfile } = accountEndpoints.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    verified: (_state, { payload }: PayloadAction<SignedIn>) => ({ ...payload, lapsed: false }),
    resumed(state, { payload: token }: PayloadAction<string>) {
      if (state.user) state.token = token;
    },
    refused(state, { payload: { code, suspendedUntil = null } }: PayloadAction<Failure>) {
      if (code !== 'suspended') Object.assign(state, { token: null, lapsed: code === 'reverify' });
      else if (state.user) Object.assign(state.user, { status: 'suspended', suspendedUntil });
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(me.matchFulfilled, updateProfile.matchFulfilled), (state, { payload }) => {
      state.user = payload;
    }),
});

/** Whether a failure is about the student's standing, rather than about the call. */
export function endsSession({ code }: Failure): boolean {
  return code === 'unauthenticated' || code === 'reverify' || code === 'suspended';
}

export type Standing = 'signedOut' | 'suspended' | 'newcomer' | 'member';

export function standingOf({ user, token }: SessionState): Standing {
  if (!user || !token) return 'signedOut';
  if (user.status === 'suspended') return 'suspended';
  return user.displayName === null ? 'newcomer' : 'member';
}
