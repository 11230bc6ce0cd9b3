import {
  combineReducers,
  configureStore,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig, type Persistor } from 'redux-persist';

import { attachSession } from '@/services/http';

import { createCourier, type Courier } from './api/courier';
import { signOut } from './api/session';
import { cacheCap, createSealedStorage } from './persistence';
import { cache } from './slices/cache';
import { drafts } from './slices/drafts';
import { outbox } from './slices/outbox';
import { connectionChanged, requests } from './slices/requests';
import { expired, session } from './slices/session';
import { tracker } from './slices/tracker';

type StateOf<Slice extends { getInitialState: () => unknown }> = ReturnType<
  Slice['getInitialState']
>;

export interface RootState {
  session: StateOf<typeof session>;
  cache: StateOf<typeof cache>;
  outbox: StateOf<typeof outbox>;
  drafts: StateOf<typeof drafts>;
  tracker: StateOf<typeof tracker>;
  requests: StateOf<typeof requests>;
}

export interface Extra {
  courier: Courier;
  /** Resolves once the device holds the present state. */
  save: () => Promise<unknown>;
}

export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type Thunk<Value = Promise<void>> = ThunkAction<Value, RootState, Extra, UnknownAction>;

const FORMAT_VERSION = 1;
const MEMBER_ENTRIES = ['vena.cache', 'vena.outbox', 'vena.drafts'];

export function createStore() {
  // Staff see other people's data, so nothing but who they are stays in their browser.
  let isStaff = false;
  const storage = createSealedStorage(name => !isStaff || !MEMBER_ENTRIES.includes(name));
  const kept = <State>(
    key: string,
    reducer: Reducer<State>,
    options?: Partial<PersistConfig<State>>
  ) =>
    persistReducer(
      { key, keyPrefix: 'vena.', version: FORMAT_VERSION, storage, timeout: 0, ...options },
      reducer
    );

  const extra: Extra = {
    courier: createCourier(),
    save: (): Promise<unknown> => persistor.flush().then(storage.settled),
  };
  const store = configureStore({
    reducer: combineReducers({
      session: kept('session', session.reducer),
      cache: kept('cache', cache.reducer, { transforms: [cacheCap], throttle: 200 }),
      outbox: kept('outbox', outbox.reducer),
      drafts: kept('drafts', drafts.reducer),
      tracker: kept('tracker', tracker.reducer, { blacklist: ['heartRate'], throttle: 1000 }),
      requests: requests.reducer,
    }),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: extra },
        serializableCheck: false,
        immutableCheck: false,
      }),
    devTools: false,
  });
  // Followed here because redux-persist writes from inside a reducer, where the state cannot be read.
  store.subscribe(() => {
    const wasStaff = isStaff;
    isStaff = (store.getState().session.account?.role ?? 'member') !== 'member';
    if (isStaff && !wasStaff) for (const name of MEMBER_ENTRIES) void storage.removeItem(name);
  });
  const persistor: Persistor = persistStore(store);

  attachSession({
    accountId: () => store.getState().session.account?.id,
    onReachable: online =>
      online !== store.getState().requests.online && store.dispatch(connectionChanged(online)),
    onDeleted: () => void store.dispatch(signOut('deleted')),
    onExpired: () => store.dispatch(expired()),
  });
  return { store, persistor };
}
