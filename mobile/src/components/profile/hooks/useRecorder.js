import { LIMITS, SECOND } from '@left-leaning-dating/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useMicrophone } from '../../../gateways/voice';

const TICK = 250;
const SHORTEST_SECONDS = 0.5;

/**
 * `phase` is idle, opening, recording, closing or denied. A recording ends in
 * `onTake({file, seconds, interrupted})`, or in `onFailure(key of a sentence)`.
 */
export function useRecorder({ onTake, onFailure }) {
  const microphone = useMicrophone();
  const [phase, setPhase] = useState('idle');
  const [elapsed, setElapsed] = useState(0);
  const startedAt = useRef(null);
  const mounted = useRef(false);
  const secondsSoFar = () =>
    Math.min(LIMITS.voiceSeconds, (Date.now() - startedAt.current) / SECOND);

  async function record() {
    setPhase('opening');
    try {
      if (!(await microphone.start())) return setPhase('denied');
      // The screen may have closed while the permission was being asked.
      if (!mounted.current) return await microphone.stop();
    } catch {
      setPhase('idle');
      return onFailure('voice.failed');
    }
    startedAt.current = Date.now();
    setElapsed(0);
    return setPhase('recording');
  }

  async function end(cutOff) {
    if (startedAt.current === null) return;
    const seconds = secondsSoFar();
    startedAt.current = null;
    setPhase('closing');
    const file = await microphone.stop().catch(() => null);
    setPhase('idle');
    const interrupted = cutOff && Math.round(seconds) < LIMITS.voiceSeconds;
    if (seconds < SHORTEST_SECONDS) onFailure('voice.errors.empty');
    else if (!file?.uri) onFailure('voice.failed');
    else onTake({ file, seconds: Math.round(seconds), interrupted });
  }

  const onCutOff = useEffectEvent(() => end(true));
  const onTick = useEffectEvent(() => {
    if (startedAt.current === null) return;
    // The recorder stops by itself at the limit, and on iOS for a call, with no event to say so.
    if (microphone.isOn()) setElapsed(secondsSoFar());
    else end(true);
  });

  useEffect(() => {
    if (phase !== 'recording') return undefined;
    const ticker = setInterval(() => onTick(), TICK);
    const limit = setTimeout(() => onCutOff(), LIMITS.voiceSeconds * SECOND);
    // A hidden app's timers may stop, so the take ends where the member left.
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

  return { phase, elapsed, record, stop: () => end(false) };
}
