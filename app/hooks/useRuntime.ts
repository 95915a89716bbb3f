import type { Account, CampusConfig, CollegeId } from '@campus/contract';
import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { AccountHost } from '@/storage/accountHost';
import type { Runtime } from '@/storage/runtime';
import { accountEndpoints } from '@/storage/cache/accountEndpoints';
import { linkSlice } from '@/storage/slices/linkSlice';
import type { AppDispatch, RootState } from '@/storage/store';

export type RuntimeWithHost = Runtime & { host: AccountHost };

export const RuntimeContext = createContext<RuntimeWithHost | null>(null);

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): RuntimeWithHost {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it');
  return runtime;
}

/** The signed-in student, for screens that only exist while there is one. */
export function useAccount(): Account {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error('useAccount needs a signed-in student');
  return user;
}

export function useIsOffline(): boolean {
  return useAppSelector(linkSlice.selectors.isOffline);
}

const selectConfig = accountEndpoints.endpoints.config.select();

export function useCampus(): CampusConfig | undefined {
  return useAppSelector((state) => selectConfig(state).data);
}

export function useCollegeName(id: CollegeId): string | undefined {
  return useCampus()?.colleges.find((college) => college.id === id)?.name;
}
