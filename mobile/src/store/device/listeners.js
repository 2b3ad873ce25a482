// What follows from an action, where the action's own module should not need to know.
import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { api, refresh } from '../api/api';
import { accountApi } from '../api/account';
import { chatsApi } from '../api/chats';
import { deviceTimeZone } from '../api/entry';
import { safetyApi } from '../api/safety';
import { outdateHistories } from '../chats/history';
import { settleList } from '../chats/matchList';
import { discardUnsentIn, retryOutbox, settleUnsent } from '../outbox/outbox';
import { setPreference } from '../api/preferences';
import { suspensionMet } from '../session/request';
import { ignoreFailure } from '../session/storageKeys';
import { connectionChanged } from '../session/connection';
import { sendRevocations } from '../session/revocations';
import { restored, sessionEnded } from '../session/session';
import { watchOpenRooms } from '../chats/rooms';
import { matchForgotten, messageHidden, threadLeft, threadOpened } from '../chats/threads';
import { tendPictures } from './pictures';

export function createReactions(device) {
  const { middleware, startListening } = createListenerMiddleware();
  const on = (matcher, effect) => startListening({ matcher, effect });
  let introduced = false;

  on(sessionEnded.match, (_, { dispatch }) => {
    introduced = false;
    dispatch(api.util.resetApiState());
  });

  const isBack = (action) =>
    connectionChanged.match(action) && (action.payload.reachable || action.payload.inFront);
  on(isAnyOf(restored, isBack), async (_, { dispatch }) => {
    if (await sendRevocations(device)) dispatch(connectionChanged({ reachable: false }));
  });

  on(suspensionMet.match, (_, { dispatch }) => dispatch(refresh(['account'])));

  on(retryOutbox.match, (_, { getState }) => {
    if (getState().connection.socket === 'down') device.link.wake();
  });

  const { matches, match, removeMatch } = chatsApi.endpoints;
  on(matches.matchFulfilled, ({ payload, meta }, { dispatch }) => {
    if (!meta.arg.direction) return dispatch(settleList(payload, meta.requestId));
  });

  on(match.matchRejected, ({ payload: error, meta }, { dispatch }) => {
    if (error?.code === 'not_found')
      dispatch(matchForgotten({ matchId: meta.arg.originalArgs, removed: true }));
  });

  on(removeMatch.matchFulfilled, ({ meta: { arg } }, { dispatch }) => {
    dispatch(discardUnsentIn({ matchId: arg.originalArgs }));
    dispatch(matchForgotten({ matchId: arg.originalArgs, removed: true }));
  });

  on(isAnyOf(threadOpened, threadLeft, connectionChanged), ({ payload }, { dispatch }) => {
    if (payload.roomId || payload.socket === 'live') dispatch(watchOpenRooms());
  });

  const { block, unblock, report } = safetyApi.endpoints;
  on(isAnyOf(block.matchFulfilled, unblock.matchFulfilled), (_, { dispatch }) =>
    dispatch(outdateHistories()),
  );

  // The socket says the same, but it may be down while HTTP works.
  on(report.matchFulfilled, ({ meta }, { dispatch, getState }) => {
    const { context, refId: messageId } = meta.arg.originalArgs;
    if (context !== 'room') return;
    getState().threads.open.forEach(
      ({ roomId }) => roomId && dispatch(messageHidden({ roomId, messageId })),
    );
  });

  on(accountApi.endpoints.account.matchFulfilled, ({ payload }, { dispatch }) =>
    dispatch(settleUnsent(payload.id)),
  );

  // Once a launch: two devices in different zones would otherwise correct each other for ever.
  on(accountApi.endpoints.account.matchFulfilled, async ({ payload }, { dispatch, getState }) => {
    if (introduced || !payload.profile || payload.status !== 'active') return;
    introduced = true;
    const timeZone = deviceTimeZone();
    if (payload.profile.timeZone !== timeZone) {
      dispatch(accountApi.endpoints.changeProfile.initiate({ timeZone }));
    }
    const pushToken = await ignoreFailure(
      device.push.deviceToken(getState().preferences.pushToken),
    );
    if (!pushToken) return;
    dispatch(setPreference('pushToken', pushToken));
    const { error } = await device.push.register(pushToken);
    if (error?.code === 'offline') introduced = false;
  });

  tendPictures(startListening, device);

  return middleware;
}
