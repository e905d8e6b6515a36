import { useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PlaybackSource } from '@/services/audioPlayback';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 100;

type PlaybackState =
  | { status: 'idle' | 'loading' | 'failed' }
  | { status: 'playing'; positionMs: number; playedFraction: number };

interface Playback {
  state: PlaybackState;
  /** Always plays from the start. Nothing is downloaded before the first call. */
  play: () => void;
  stop: () => void;
}

export function usePlayback(source: PlaybackSource): Playback {
  const { audioPlayback } = useServices();
  const player = useAudioPlayer(null, { updateInterval: UPDATE_INTERVAL_MS });
  const navigation = useRootNavigation();
  const [state, setState] = useState<PlaybackState>({ status: 'idle' });
  const activePlayback = useRef<AbortController | null>(null);

  function endPlayback(status: 'idle' | 'failed'): void {
    activePlayback.current?.abort();
    player.pause();
    setState({ status });
  }

  async function startPlayback(): Promise<void> {
    activePlayback.current?.abort();
    activePlayback.current = new AbortController();
    const { signal } = activePlayback.current;
    setState({ status: 'loading' });

    try {
      const playableSource = await audioPlayback.preparePlayback(source);
      if (signal.aborted) return;
      player.replace(playableSource);
      const subscription = player.addListener('playbackStatusUpdate', (update) => {
        if (update.error) endPlayback('failed');
        else if (update.didJustFinish) endPlayback('idle');
        else if (update.playing && update.duration > 0) {
          const playedFraction = update.currentTime / update.duration;
          setState({ status: 'playing', positionMs: update.currentTime * 1000, playedFraction });
        }
      });
      signal.addEventListener('abort', () => subscription.remove());
      player.play();
    } catch {
      if (!signal.aborted) endPlayback('failed');
    }
  }

  const stopOnBlur = useEffectEvent(() => endPlayback('idle'));
  useEffect(() => navigation.addListener('blur', () => stopOnBlur()), [navigation]);

  // expo-audio releases the player on unmount, and any later call to it throws.
  useEffect(() => () => activePlayback.current?.abort(), []);

  return { state, play: () => void startPlayback(), stop: () => endPlayback('idle') };
}
