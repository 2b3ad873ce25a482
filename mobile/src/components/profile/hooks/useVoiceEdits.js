import { isRetryable } from '@left-leaning-dating/rules';
import { useDispatch } from 'react-redux';
import { newId } from '../../../gateways/ids';
import { t } from '../../../language';
import { deleteMedia, uploadMedia } from '../../../store';
import { useLatest } from './useLatest';
import { useRecorder } from './useRecorder';

const NO_EDITS = { take: null, removedId: null, sending: false, problem: null };

/**
 * The member's clip and its recorder. A recording is a `take` on the device, to be heard and then kept
 * or dropped. Only a kept one is sent, and only by `save`, or `atOnce` as for photos.
 */
export function useVoiceEdits(stored, { atOnce = false } = {}) {
  const dispatch = useDispatch();
  const [{ take, removedId, sending, problem }, change, read] = useLatest(NO_EDITS);
  const recorder = useRecorder({
    onTake: (taken) => change({ take: { ...taken, clientId: newId(), kept: false } }),
    onFailure: (key) => change({ problem: t(key) }),
  });
  const clip = stored?.id === removedId ? null : stored;

  async function save() {
    const edits = read();
    const kept = edits.take?.kept && edits.take;
    if (!kept && !edits.removedId) return {};
    change({ sending: true, problem: null });
    const { error } = await dispatch(
      kept ? uploadMedia({ kind: 'voice', ...kept }) : deleteMedia(edits.removedId),
    );
    const settled = !error || !(error.code === 'offline' || isRetryable(error.code));
    change({
      sending: false,
      problem: error?.message,
      ...(kept && settled && { take: null }),
      ...(!error && { removedId: null }),
    });
    return { error };
  }

  function edit(changes) {
    change({ problem: null, ...changes });
    if (atOnce) save();
  }

  function record() {
    // A phone may record into the last take's file.
    change({ take: null, problem: null });
    return recorder.record();
  }

  const recording = !['idle', 'denied'].includes(recorder.phase);
  return {
    ...recorder,
    ...{ clip, take, sending, problem, atOnce, record, save },
    undecided: recording || take?.kept === false,
    unsaved: recording || Boolean(take) || clip !== stored,
    keep: () => edit({ take: { ...take, kept: true } }),
    drop: () => change({ take: null, problem: null }),
    remove: () => edit({ removedId: clip.id }),
  };
}
