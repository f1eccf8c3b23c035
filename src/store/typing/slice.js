import { createSlice } from '@reduxjs/toolkit';

export const typingSlice = createSlice({ name: 'typing', initialState: {}, reducers: {} });
