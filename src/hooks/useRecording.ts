import { useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { createStore, useStore } from 'zustand';
import { RECORDING_OPTIONS } from '@/services/audioRecorder';
import { getMeterLevel, MAX_RECORDING_MS, MIN_RECORDING_MS } from '@/utils/recording';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 100;
/** The native time limit can end the recording between two polls. */
const TIME_LIMIT_TOLERANCE_MS = 1000;

type StopReason = 'rider' | 'time_limit' | 'interruption';

export type RecordingProblem = 'too_short' | 'interrupted' | 'recorder_failed';

export interface RecordingProgress {
  durationMs: number;
  /** One meter level from 0 to 1 for each poll. */
  levels: number[];
}

export interface RecordedAudio extends RecordingProgress {
  uri: string;
  isInterrupted: boolean;
}

type RecordingState =
  | { status: 'idle'; problem?: RecordingProblem }
  | { status: 'denied' }
  | ({ status: 'recording' } & RecordingProgress)
  | ({ status: 'recorded' } & RecordedAudio);

interface Recording {
  state: RecordingState;
  start: () => void;
  stop: () => void;
  reset: () => void;
}

export function useRecording(): Recording {
  const { createAudioRecorder } = useServices();
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const recorder = useMemo(
    () => createAudioRecorder(nativeRecorder),
    [createAudioRecorder, nativeRecorder],
  );
  // Polls and presses can arrive before React renders, so they read the store and not `state`.
  const [store] = useState(() => createStore<RecordingState>(() => ({ status: 'idle' })));
  const state = useStore(store);
  const setState = (nextState: RecordingState): void => store.setState(nextState, true);
  const isMounted = useRef(false);
  const isTransitioning = useRef(false);

  /** Ignores a call while another is in progress: Android throws when prepared twice. */
  async function runTransition(getNextState: () => Promise<RecordingState>): Promise<void> {
    if (isTransitioning.current) return;
    isTransitioning.current = true;
    try {
      setState(await getNextState());
    } catch {
      setState({ status: 'idle', problem: 'recorder_failed' });
    }
    isTransitioning.current = false;
  }

  async function startRecorder(): Promise<RecordingState> {
    if (!(await recorder.requestPermission())) return { status: 'denied' };
    // expo-audio releases the native recorder on unmount, and any later call to it throws.
    if (!isMounted.current) return { status: 'idle' };
    await recorder.start();
    return { status: 'recording', durationMs: 0, levels: [] };
  }

  // The duration comes from the last poll because iOS reports 0 after a stop.
  async function stopRecorder(
    progress: RecordingProgress,
    reason: StopReason,
  ): Promise<RecordingState> {
    const uri = await recorder.stop();
    const durationMs = reason === 'time_limit' ? MAX_RECORDING_MS : progress.durationMs;
    const isInterrupted = reason === 'interruption';
    if (durationMs < MIN_RECORDING_MS) {
      return { status: 'idle', problem: isInterrupted ? 'interrupted' : 'too_short' };
    }
    return { status: 'recorded', uri, isInterrupted, durationMs, levels: progress.levels };
  }

  function startRecording(): void {
    if (store.getState().status !== 'recording') void runTransition(startRecorder);
  }

  function finishRecording(reason: StopReason): void {
    const latestState = store.getState();
    if (latestState.status !== 'recording') return;
    void runTransition(() => stopRecorder(latestState, reason));
  }

  const pollRecorder = useEffectEvent(() => {
    const latestState = store.getState();
    if (latestState.status !== 'recording' || isTransitioning.current) return;
    const { isRecording, durationMs, levelDbfs } = recorder.getStatus();

    if (!isRecording) {
      // A call pauses the recorder on iOS. Stopping it prevents a resumption with a gap.
      const isNearLimit = latestState.durationMs >= MAX_RECORDING_MS - TIME_LIMIT_TOLERANCE_MS;
      finishRecording(isNearLimit ? 'time_limit' : 'interruption');
    } else if (durationMs >= MAX_RECORDING_MS) {
      finishRecording('time_limit');
    } else {
      const levels = [...latestState.levels, getMeterLevel(levelDbfs)];
      setState({ status: 'recording', durationMs, levels });
    }
  });

  const handleAppStateChange = useEffectEvent(async (appState: AppStateStatus) => {
    if (appState === 'background') finishRecording('interruption');
    const shouldRecheck = appState === 'active' && store.getState().status === 'denied';
    if (shouldRecheck && (await recorder.hasPermission())) setState({ status: 'idle' });
  });

  useEffect(() => {
    if (state.status !== 'recording') return;
    const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [state.status]);

  useEffect(() => {
    isMounted.current = true;
    const subscription = AppState.addEventListener('change', (appState) => {
      void handleAppStateChange(appState);
    });
    return () => {
      isMounted.current = false;
      subscription.remove();
      void recorder.endSession();
    };
  }, [recorder]);

  return {
    state,
    start: startRecording,
    stop: () => finishRecording('rider'),
    reset: () => setState({ status: 'idle' }),
  };
}
