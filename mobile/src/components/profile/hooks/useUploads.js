import { LIMITS } from '@left-leaning-dating/rules';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { newId } from '../../../gateways/ids';
import { choosePhotos, reencodePhoto } from '../../../gateways/photos';
import { uploadMedia } from '../../../store';

const UNREADABLE = "We couldn't read that picture. Choose another, or save it as a JPEG first.";

/**
 * The photos on their way to the server, each `{key, file, progress, error}`. They go one at a
 * time, so they keep the order in which they were picked and only one is decoded at once.
 */
export function useUploads(photoCount) {
  const dispatch = useDispatch();
  const [items, setItems] = useState([]);
  const [problem, setProblem] = useState(null);
  const queue = useRef(Promise.resolve());
  const room = LIMITS.photos - photoCount - items.length;

  const update = (key, change) =>
    setItems((all) => all.map((item) => (item.key === key ? { ...item, ...change } : item)));
  const discard = (key) => setItems((all) => all.filter((item) => item.key !== key));
  const enqueue = (job) => (queue.current = queue.current.then(job));

  async function send(key, file) {
    const onProgress = (progress) => update(key, { progress });
    const { error } = await dispatch(
      uploadMedia({ kind: 'photo', clientId: key, file, onProgress }),
    );
    if (error) update(key, { error });
    else discard(key);
  }

  async function prepareAndSend(key, uri) {
    const file = await reencodePhoto(uri).catch(() => null);
    if (!file) {
      discard(key);
      return setProblem(UNREADABLE);
    }
    update(key, { file });
    return send(key, file);
  }

  async function add() {
    setProblem(null);
    const uris = await choosePhotos(room).catch(() => null);
    if (!uris) return setProblem(UNREADABLE);
    // A browser and older Android pickers take no limit.
    if (uris.length > room) {
      setProblem(`A profile holds ${LIMITS.photos} photos, so the rest were left out.`);
    }
    for (const uri of uris.slice(0, room)) {
      const key = newId();
      setItems((all) => [...all, { key, progress: 0 }]);
      enqueue(() => prepareAndSend(key, uri));
    }
  }

  function retry({ key, file }) {
    update(key, { error: null, progress: 0 });
    enqueue(() => send(key, file));
  }

  return { items, room, problem, add, retry, discard };
}
