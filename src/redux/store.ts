import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Storage } from 'redux-persist';
import { cacheSlice, type CacheState } from './slices/cache-slice';
import { statusSlice, type StatusState } from './slices/status-slice';
import { tablesSlice, type TablesState } from './slices/tables-slice';

const CACHE_FORMAT_VERSION = 1;

export interface RootState {
  cache: CacheState;
  tables: TablesState;
  status: StatusState;
}

/** One store per signed-in account. Resolves once the cache has been read from `storage`. */
export async function createAccountStore(
  storage: Storage,
  preloadedState: Omit<RootState, 'cache'>,
) {
  const cacheConfig = {
    key: cacheSlice.name,
    version: CACHE_FORMAT_VERSION,
    storage,
    // `storage` serializes each group separately.
    serialize: false,
    deserialize: false,
    // On a timeout redux-persist would overwrite the stored cache with an empty one.
    timeout: 0,
  };
  const store = configureStore({
    reducer: combineReducers({
      cache: persistReducer(cacheConfig, cacheSlice.reducer),
      tables: tablesSlice.reducer,
      status: statusSlice.reducer,
    }),
    preloadedState,
    // These development checks walk the whole state on each of 50 check-ins a second.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<ReturnType<typeof persistStore>>(
    resolve => {
      const created = persistStore(store, null, () => resolve(created));
    },
  );
  return { store, persistor };
}

export type AppStore = Awaited<ReturnType<typeof createAccountStore>>['store'];
