// Saving edits to the own photos and voice clip. Each step is safe to repeat after a lost answer.
import { LIMITS } from '@left-leaning-dating/rules';
import { accountApi, readAccountAgain, uploadMedia } from './account';

/** A photo keeps the name that the device gave it, so one that arrived is known, answer or not. */
export const keyOf = (photo) => photo.clientId ?? photo.id;

/** Items in the `order` of their keys. Those that it does not name come last. */
export function inOrder(items, order, key = (item) => item.key) {
  const place = (item) => (order?.includes(key(item)) ? order.indexOf(key(item)) : Infinity);
  return [...items].sort((a, b) => place(a) - place(b) || 0);
}

export const deleteMedia = (id) => async (dispatch) => {
  const { error } = await dispatch(accountApi.endpoints.removeMedia.initiate(id));
  return error?.code === 'not_found' ? {} : { error };
};

const putInOrder = (order) => async (dispatch) => {
  const { data, error } = await dispatch(readAccountAgain());
  if (error) return { error };
  const ids = inOrder(data.photos, order, keyOf).map(({ id }) => id);
  if (ids.every((id, at) => id === data.photos[at].id)) return {};
  return dispatch(accountApi.endpoints.orderPhotos.initiate(ids));
};

/**
 * Sends the `added` photos one at a time, deletes the `removed` keys and applies the `order`, until a
 * step fails. `report(key, {progress or error})` follows each upload. Resolves to `{error}` or `{}`.
 */
export const savePhotos =
  ({ added, removed, order }, report) =>
  async (dispatch) => {
    const { data, error } = await dispatch(readAccountAgain());
    const stored = data?.photos ?? [];
    const waiting = added.filter(({ key }) => !stored.some((photo) => keyOf(photo) === key));
    if (error) {
      for (const { key } of waiting) report(key, { error });
      return { error };
    }
    const send =
      ({ key, file }) =>
      async () => {
        const onProgress = (progress) => report(key, { progress, error: null });
        onProgress(0);
        const answer = await dispatch(
          uploadMedia({ kind: 'photo', clientId: key, file, onProgress }),
        );
        if (answer.error) report(key, { error: answer.error, progress: null });
        return answer;
      };
    const sendings = waiting.map(send);
    const deletions = stored
      .filter((photo) => removed.includes(keyOf(photo)))
      .map(({ id }) => deleteMedia(id));
    // An old photo goes first only to make room, so a failed upload leaves the card as it was.
    const steps = sendings.splice(0, LIMITS.photos - stored.length);
    while (sendings.length || deletions.length)
      steps.push(...deletions.splice(-1), ...sendings.splice(0, 1));
    if (order) steps.push(putInOrder(order));

    for (const step of steps) {
      const answer = await dispatch(step);
      if (answer.error) return answer;
    }
    return {};
  };
