import { combineSlices } from '@reduxjs/toolkit';
import { biodatasSlice } from './biodatasSlice';
import { draftsSlice } from './draftsSlice';
import { formSlice } from './formSlice';
import { settingsSlice } from './settings';
import { studioSlice } from './studioSlice';

export const rootReducer = combineSlices(biodatasSlice, draftsSlice, formSlice, settingsSlice, studioSlice);
