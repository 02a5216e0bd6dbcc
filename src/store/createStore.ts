import { configureStore, type Middleware, type Store } from '@reduxjs/toolkit';
import { biodataEdited, recordsRead } from './biodatasSlice';
import { refreshBiodata } from './loading';
import { rootReducer } from './rootReducer';
import { flushEdits, journalUnsavedEdits } from './saving';
import { selectUnsavedIds } from './selectors';
import { parseRecordKey } from './storage/repository';
import type { AppDispatch, RootState, StoreHost, StoreServices } from './types';

export const AUTOSAVE_DELAY_MS = 1_000;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

function createAutosaveMiddleware(): Middleware<object, RootState, AppDispatch> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  return (store) => (next) => (action) => {
    const result = next(action);
    if (
      (biodataEdited.match(action) || recordsRead.match(action)) &&
      selectUnsavedIds(store.getState()).length > 0
    ) {
      clearTimeout(timer);
      timer = setTimeout(() => store.dispatch(flushEdits()), AUTOSAVE_DELAY_MS);
    }
    return result;
  };
}

/** Returns an empty store. Dispatch `initializeStore` to load it. */
export function createStore(host: StoreHost): AppStore {
  const services: StoreServices = {
    ...host,
    instanceId: host.device.createId(),
    studioControllers: new Map(),
  };
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      // Both development checks walk the whole state on each keystroke; Immer already freezes it.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createAutosaveMiddleware()),
  });

  host.device.onSuspend(() => {
    store.dispatch(journalUnsavedEdits());
    void store.dispatch(flushEdits());
  });
  host.records.onExternalChange((key) => {
    const id = parseRecordKey(key);
    if (id !== null) store.dispatch(refreshBiodata(id)).catch(host.monitor.reportError);
  });
  return store;
}
