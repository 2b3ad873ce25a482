// The last answer to each read that must open offline. RTK Query's own cache cannot serve: it
// forgets an entry that goes stale while no screen shows it.
import { createAction, createSlice, isFulfilled } from '@reduxjs/toolkit';
import { safetyApi } from './safety';
import { restored } from '../session/session';

const KEPT = ['config', 'account', 'deck', 'filters', 'likes', 'rooms'];
const DECISIONS_KEPT = 30;

/** The server has stored a swipe: `{personId, mode, at}`, and what is needed to offer its undoing. */
export const swipeStored = createAction('answers/swipeStored');

const keyOf = (name, argument) => (argument ? `${name}:${argument}` : name);

function noteDecision(state, decision) {
  state.decided = [...state.decided, decision].slice(-DECISIONS_KEPT);
}

export const answersSlice = createSlice({
  name: 'answers',
  // `decided` hides a person from answers that were asked for before the swipe or block landed.
  initialState: { byKey: {}, decided: [] },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => payload.answers ?? state)
      .addCase(swipeStored, (state, { payload }) => noteDecision(state, payload))
      .addMatcher(safetyApi.endpoints.block.matchFulfilled, (state, { meta }) =>
        noteDecision(state, { personId: meta.arg.originalArgs, at: meta.fulfilledTimeStamp }),
      )
      .addMatcher(isFulfilled, (state, { payload, meta }) => {
        const { endpointName, originalArgs } = meta.arg;
        if (!KEPT.includes(endpointName)) return;
        state.byKey[keyOf(endpointName, originalArgs)] = {
          data: payload.pages ? { pages: payload.pages.slice(0, 1) } : payload,
          askedAt: meta.baseQueryMeta.askedAt,
        };
      }),
});

export const selectAnswer = (state, name, argument) => state.answers.byKey[keyOf(name, argument)];

export const selectAccount = (state) => selectAnswer(state, 'account')?.data;
