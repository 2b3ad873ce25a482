// When the phone lets go of the pictures that it has shown.
import { isAnyOf } from '@reduxjs/toolkit';
import { safetyApi } from '../api/safety';
import { selectAccount } from '../api/savedReads';
import { chatsApi } from '../api/chats';
import { connectionChanged } from '../session/connection';
import { ignoreFailure } from '../session/storageKeys';

const isParting = isAnyOf(
  safetyApi.endpoints.block.matchFulfilled,
  chatsApi.endpoints.removeMatch.matchFulfilled,
);

/** A match loses its photo when either blocks, or the other deletes the photo or the account. */
function matchLostPhoto({ matches: { byId: now } }, { matches: { byId: before } }) {
  const fileOf = (match) => match.person.photoUrl?.split('?')[0];
  const lost = (was) => fileOf(was) && now[was.id] && fileOf(now[was.id]) !== fileOf(was);
  return now !== before && Object.values(before).some(lost);
}

function ownPhotoDeleted(state, earlier) {
  const [now, before] = [state, earlier].map((it) => selectAccount(it)?.photos);
  return now && before?.some((was) => !now.some(({ id }) => id === was.id));
}

export function tendPictures(startListening, { pictureCache }) {
  startListening({
    predicate: (action, state, earlier) =>
      isParting(action) || matchLostPhoto(state, earlier) || ownPhotoDeleted(state, earlier),
    effect: () => ignoreFailure(pictureCache.clear()),
  });
  // Only when online: offline, the cached pictures are all there are.
  startListening({
    predicate: (action, { connection }) =>
      connectionChanged.match(action) && connection.socket === 'live',
    effect: () => ignoreFailure(pictureCache.trim()),
  });
}
