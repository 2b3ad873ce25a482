import { createSlice } from '@reduxjs/toolkit';
import { threadFocused, threadKey } from './threads';

/** The push on screen, `{kind, matchId}`, or null. */
export const bannerSlice = createSlice({
  name: 'banner',
  initialState: null,
  reducers: {
    showBanner: (_, { payload }) => payload,
    hideBanner: () => null,
  },
  extraReducers: (builder) =>
    builder.addCase(threadFocused, (banner, { payload: key }) =>
      banner?.matchId && threadKey(banner) === key ? null : banner,
    ),
});

export const { showBanner, hideBanner } = bannerSlice.actions;
