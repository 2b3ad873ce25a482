import { LIMITS } from '@left-leaning-dating/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { newId } from '../../../gateways/ids';
import { choosePhotos, reencodePhoto } from '../../../gateways/photos';
import { localError, t } from '../../../language';
import { inOrder, keyOf, savePhotos } from '../../../store';
import { fitsTheCard, wholePicture } from '../photoState';
import { useLatest } from './useLatest';

const NO_EDITS = { added: [], removed: [], order: null };

const sameKeys = (a, b) => a.length === b.length && a.every(({ key }, at) => key === b[at].key);

/**
 * The member's photos with their unsaved edits, as `tiles`: `{key, photo}` for one on the server, and
 * `{key, source, file, uncropped, progress, error}` for one still on the device. Nothing leaves the
 * device before `save`, unless `atOnce`, which is for a member whom nobody can see yet.
 */
export function usePhotoEdits(photos, { atOnce = false } = {}) {
  const dispatch = useDispatch();
  const [edits, change, read] = useLatest(NO_EDITS);
  const [problem, setProblem] = useState(null);
  // One job at a time keeps the order in which photos were picked, and decodes only one at once.
  const queue = useRef(Promise.resolve());
  const enqueue = (job) => (queue.current = queue.current.then(job));

  const stored = photos.map((photo) => ({ key: keyOf(photo), photo }));
  const onDevice = (added) => added.filter(({ key }) => !stored.some((tile) => tile.key === key));
  const kept = [...stored, ...onDevice(edits.added)].filter(
    ({ key }) => !edits.removed.includes(key),
  );
  const tiles = inOrder(kept, edits.order);
  const keys = tiles.map(({ key }) => key);
  const room = Math.max(0, LIMITS.photos - tiles.length);

  // Or a photo that arrived, and was then deleted elsewhere, would come back as a new one.
  const forgetArrived = useEffectEvent(() => change(({ added }) => ({ added: onDevice(added) })));
  useEffect(() => forgetArrived(), [photos]);

  const update = (key, fields) =>
    change(({ added }) => ({
      added: added.map((item) => (item.key === key ? { ...item, ...fields } : item)),
    }));

  const save = () =>
    enqueue(async () => {
      const { added, removed, order } = read();
      if (!added.length && !removed.length && !order) return {};
      const ready = added.filter(({ file, uncropped }) => file && !uncropped);
      const answer = await dispatch(savePhotos({ added: ready, removed, order }, update));
      if (answer.error) return answer;
      if (ready.length < added.length) return { error: localError('invalid', 'photos.notReady') };
      if (read().order === order) change({ order: null });
      return {};
    });

  function edit(changes) {
    setProblem(null);
    change(changes);
    if (atOnce) save();
  }

  const without = (key, { added, removed }) => ({
    added: added.filter((item) => item.key !== key),
    removed: [...removed, key],
  });

  /** Gives the fresh file, or null once it has said what is wrong. */
  async function prepared(source, part) {
    const file = await reencodePhoto(source, part).catch(() => null);
    const least = LIMITS.photoLeastSide;
    if (file && Math.min(file.width, file.height) >= least) return file;
    setProblem(file ? t('photos.errors.tooSmall', { least }) : t('photos.unreadable'));
    return null;
  }

  async function add() {
    setProblem(null);
    const sources = await choosePhotos(room).catch(() => null);
    if (!sources) return setProblem(t('photos.unreadable'));
    // A browser and older Android pickers take no limit.
    if (sources.length > room) setProblem(t('photos.leftOut', { most: LIMITS.photos }));
    for (const source of sources.slice(0, room)) {
      const key = newId();
      change(({ added }) => ({ added: [...added, { key, source }] }));
      enqueue(async () => {
        const file = await prepared(source);
        if (file) update(key, { file, uncropped: !fitsTheCard(file) });
        else change((now) => without(key, now));
      });
    }
    if (atOnce) save();
  }

  /** The part takes the tile's place as a new photo. Without one, the picture stays as it is. */
  async function crop(tile, part) {
    const source = tile.source ?? { uri: tile.photo.url };
    const file = part && (await prepared(source, part));
    if (!file) {
      update(tile.key, { uncropped: false });
      if (atOnce) save();
      return;
    }
    const cropped = { key: newId(), source, file, whole: wholePicture(tile) };
    edit((now) => {
      const { added, removed } = without(tile.key, now);
      const order = keys.map((key) => (key === tile.key ? cropped.key : key));
      return { added: [...added, cropped], removed, order };
    });
  }

  function move(key, place) {
    const order = keys.filter((other) => other !== key);
    order.splice(place, 0, key);
    edit({ order });
  }

  const remove = (key) => edit((now) => without(key, now));
  const unsaved = !sameKeys(tiles, stored);
  return { tiles, room, atOnce, unsaved, problem, add, crop, move, remove, save };
}
