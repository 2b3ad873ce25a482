import { useFocusEffect } from '@react-navigation/native';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useCallback, useState } from 'react';
import { t } from '../../language';
import { Button } from './button';
import { showToast } from './toast';

export const clipLength = (seconds) => `0:${String(Math.floor(seconds)).padStart(2, '0')}`;

function reportFailure() {
  showToast(t('voice.player.failed'), { tone: 'danger' });
}

/** Plays `url` until it ends or the returned function is called. */
function play(url, { onProgress, onEnd }) {
  const player = createAudioPlayer({ uri: url }, { updateInterval: 250 });
  const listener = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) reportFailure();
    if (status.error || status.didJustFinish) onEnd();
    else onProgress(status.currentTime);
  });
  player.play();
  return () => {
    listener.remove();
    player.pause();
    player.remove();
    player.release();
  };
}

/** Nothing is fetched until it is pressed, and it stops when its screen or its card goes. */
export function VoiceButton({ url, seconds, name, style }) {
  const [playingUrl, setPlayingUrl] = useState(null);
  const [elapsed, setElapsed] = useState(0);
  const playing = playingUrl === url;

  useFocusEffect(
    useCallback(() => {
      if (!playing) return undefined;
      const onEnd = () => setPlayingUrl(null);
      const stop = play(url, { onProgress: setElapsed, onEnd });
      return () => {
        stop();
        onEnd();
      };
    }, [playing, url]),
  );

  async function start() {
    setElapsed(0);
    // A tap on play is meant to be heard, whatever the ringer switch says and over any music.
    await setAudioModeAsync({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    });
    setPlayingUrl(url);
  }

  // Evidence in the staff queue comes without a length.
  const time = playing || seconds ? ` · ${clipLength(playing ? elapsed : seconds)}` : '';
  const whose = name ? t('voice.player.playTheirs', { name }) : t('voice.player.playYours');
  const spoken = seconds ? `${whose}, ${t('voice.player.seconds', { count: seconds })}` : whose;
  return (
    <Button
      compact
      kind="secondary"
      maxScale={1.5}
      icon={playing ? 'stop' : 'play'}
      label={t(playing ? 'voice.player.stop' : 'voice.player.play') + time}
      spoken={playing ? t('voice.player.stopClip') : spoken}
      onPress={() => (playing ? setPlayingUrl(null) : start().catch(reportFailure))}
      style={style}
    />
  );
}
