import { LIMITS, SECOND } from '@left-leaning-dating/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { newId } from '../../../gateways/ids';
import { useMicrophone } from '../../../gateways/voice';
import { uploadMedia, useRemoveMediaMutation } from '../../../store';
import { announce } from '../../common/announce';

const TICK = 250;

const FAILED = "The recording didn't work. Check that no other app is using the microphone.";

/** The member's clip and its recorder. `phase` is idle, opening, recording, saving or denied. */
export function useVoiceClip({ voice: clip }) {
  const dispatch = useDispatch();
  const microphone = useMicrophone();
  const [removeMedia] = useRemoveMediaMutation();
  const [phase, setPhase] = useState('idle');
  const [elapsed, setElapsed] = useState(0);
  const [unsaved, setUnsaved] = useState(null);
  const [problem, setProblem] = useState(null);
  const startedAt = useRef(null);
  const mounted = useRef(false);

  function fail(message) {
    setProblem(message);
    setPhase('idle');
  }

  async function save(take) {
    setProblem(null);
    setPhase('saving');
    const { error } = await dispatch(uploadMedia({ kind: 'voice', ...take }));
    setUnsaved(error ? take : null);
    if (error) return fail(error.message);
    setPhase('idle');
    return announce('Your voice clip is saved.');
  }

  async function record() {
    setProblem(null);
    setPhase('opening');
    try {
      if (!(await microphone.start())) return setPhase('denied');
      // The screen may have closed while the permission was being asked.
      if (!mounted.current) return await microphone.stop();
    } catch {
      return fail(FAILED);
    }
    startedAt.current = Date.now();
    setElapsed(0);
    return setPhase('recording');
  }

  async function stop() {
    if (startedAt.current === null) return undefined;
    startedAt.current = null;
    setPhase('saving');
    const file = await microphone.stop().catch(() => null);
    return file?.uri ? save({ file, clientId: newId() }) : fail(FAILED);
  }

  async function remove() {
    const { error } = await removeMedia(clip.id);
    setProblem(error?.message);
  }

  function dropUnsaved() {
    setUnsaved(null);
    setProblem(null);
  }

  const onTick = useEffectEvent(() => {
    if (startedAt.current === null) return;
    // The recorder stops by itself at the limit, and on iOS for a call, with no event to say so.
    if (!microphone.isOn()) return void stop();
    setElapsed(Math.min(LIMITS.voiceSeconds, (Date.now() - startedAt.current) / SECOND));
  });
  const onCutOff = useEffectEvent(stop);

  useEffect(() => {
    if (phase !== 'recording') return undefined;
    const ticker = setInterval(() => onTick(), TICK);
    const limit = setTimeout(() => onCutOff(), LIMITS.voiceSeconds * SECOND);
    // A hidden app's timers may stop, so the clip ends where the member left.
    const leaving = AppState.addEventListener(
      'change',
      (now) => now === 'background' && onCutOff(),
    );
    return () => {
      clearInterval(ticker);
      clearTimeout(limit);
      leaving.remove();
    };
  }, [phase]);

  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
      // On a phone the recorder is already released and throws, but recording mode still ends.
      if (startedAt.current !== null) microphone.stop().catch(() => {});
    };
  }, [microphone]);

  const unfinished = ['opening', 'recording', 'saving'].includes(phase) || Boolean(unsaved);
  const retry = () => save(unsaved);
  return {
    clip,
    phase,
    elapsed,
    problem,
    unsaved,
    unfinished,
    record,
    stop,
    retry,
    dropUnsaved,
    remove,
  };
}
