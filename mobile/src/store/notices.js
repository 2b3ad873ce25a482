import { createSlice, nanoid } from '@reduxjs/toolkit';

const withId = (fields) => ({ payload: { id: nanoid(), ...fields } });

/** What floats over the screen for a moment: one toast, and one banner for a push. */
export const noticesSlice = createSlice({
  name: 'notices',
  initialState: { toast: null, banner: null },
  reducers: {
    showToast: {
      prepare: (text) => withId({ text }),
      reducer: (state, { payload }) => ({ ...state, toast: payload }),
    },
    hideToast: (state) => ({ ...state, toast: null }),
    showBanner: {
      prepare: withId,
      reducer: (state, { payload }) => ({ ...state, banner: payload }),
    },
    hideBanner: (state) => ({ ...state, banner: null }),
  },
});

export const { showToast, hideToast, showBanner, hideBanner } = noticesSlice.actions;
