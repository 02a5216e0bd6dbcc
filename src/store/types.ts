import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Host } from '../host';
import type { rootReducer } from './rootReducer';

export type StoreHost = Pick<
  Host,
  'records' | 'journal' | 'photos' | 'files' | 'device' | 'monitor' | 'studio'
>;

export interface StoreServices extends StoreHost {
  /** Identifies this run of the app, or this browser tab. */
  instanceId: string;
  /** The abort controller of each running studio job, by biodata id. */
  studioControllers: Map<string, AbortController>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreServices, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, StoreServices, UnknownAction>;
