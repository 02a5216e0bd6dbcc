import { combineSlices } from '@reduxjs/toolkit';
import { biodatasSlice } from './biodatasSlice';
import { settingsSlice } from './settings';
import { studioSlice } from './studioSlice';

export const rootReducer = combineSlices(biodatasSlice, settingsSlice, studioSlice);
