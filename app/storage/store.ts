import {
  combineReducers,
  configureStore,
  type Reducer,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {
  createTransform,
  persistReducer,
  persistStore,
  type PersistConfig,
  type Persistor,
} from 'redux-persist';
import type { Client } from '@/api/client';
import type { Disk } from '@/types/device';
import { accountPrefix, cachedMessages, cachedPiles, cachedQueries, STORED_VERSION } from './persistence';
import { serverCache } from './cache/base';
import { choicesSlice } from './slices/choicesSlice';
import { deckSlice } from './slices/deckSlice';
import { linkSlice } from './slices/linkSlice';
import { messagesSlice } from './slices/messagesSlice';
import { queueSlice } from './slices/queueSlice';
import { sessionSlice } from './slices/sessionSlice';

const reducers = {
  session: sessionSlice.reducer,
  choices: choicesSlice.reducer,
  deck: deckSlice.reducer,
  messages: messagesSlice.reducer,
  server: serverCache.reducer,
  queue: queueSlice.reducer,
  link: linkSlice.reducer,
};

export type RootState = { [Name in keyof typeof reducers]: ReturnType<(typeof reducers)[Name]> };
export type AppDispatch = ThunkDispatch<RootState, Client, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Client, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

/** Settings that store one field of a slice, cut down to its bound. */
function onlyField<State, Field extends keyof State & string>(
  field: Field,
  bound: (value: State[Field]) => State[Field],
): Partial<PersistConfig<State>> {
  return {
    whitelist: [field],
    transforms: [createTransform(bound, null, { whitelist: [field] })],
    throttle: 200,
  };
}

/** Makes one account's store, and waits until what that account stored is in it. */
export function openStore(
  accountId: string,
  disk: Disk,
  client: Client,
): Promise<{ store: AppStore; persistor: Persistor }> {
  function stored<Name extends keyof RootState>(
    name: Name,
    config: Partial<PersistConfig<RootState[Name]>>,
  ): Reducer<RootState[Name]> {
    // With a time-out, a slow disk would start the app empty and then overwrite what is stored.
    const base = {
      key: accountPrefix(accountId) + name,
      keyPrefix: '',
      storage: disk,
      version: STORED_VERSION,
      timeout: 0,
    };
    const reducer = reducers[name] as unknown as Reducer<RootState[Name]>;
    return persistReducer({ ...base, ...config }, reducer) as unknown as Reducer<RootState[Name]>;
  }

  const store = configureStore({
    reducer: combineReducers({
      ...reducers,
      session: stored('session', { whitelist: ['user'] }),
      choices: stored('choices', {}),
      deck: stored('deck', onlyField('piles', cachedPiles)),
      messages: stored('messages', onlyField('byChat', cachedMessages)),
      server: stored('server', { ...onlyField('queries', cachedQueries), stateReconciler: false }),
    }),
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: client }, serializableCheck: false, immutableCheck: false }).concat(
        serverCache.middleware,
      ),
    devTools: false,
  });

  return new Promise((resolve) => {
    const persistor: Persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
