import type { AudioRecorder } from '@/services/audioRecorder';
import { getPreviewOption } from './previewOptions';

const CLICK_PERIOD_MS = 600;
const CLICK_DURATION_MS = 100;

async function hasPermission(): Promise<boolean> {
  return !getPreviewOption('isMicrophoneDenied');
}

/** A recorder is not told the sound area, so the fake reads it from the selected tile. */
function getSampleFileName(): string {
  const isSelected = (label: string): boolean =>
    document.querySelector(`[aria-label="${label}"][aria-checked="true"]`) !== null;
  if (isSelected('Brakes')) return 'brake-squeal.m4a';
  return isSelected('Motor') ? 'motor-hum.m4a' : 'drivetrain-click.m4a';
}

/** Browsers record Opus, which the server refuses, so every recording is a 10 s sample file. */
export function createBrowserAudioRecorder(apiUrl: string): AudioRecorder {
  let startTimeMs = 0;
  let fileName = '';

  return {
    hasPermission,
    requestPermission: hasPermission,

    async start() {
      startTimeMs = Date.now();
      fileName = getSampleFileName();
    },

    getStatus() {
      const durationMs = Date.now() - startTimeMs;
      const isClick = durationMs % CLICK_PERIOD_MS < CLICK_DURATION_MS;
      const levelDbfs = (isClick ? -4 : -36) - Math.random() * 16;
      return { isRecording: true, durationMs, levelDbfs };
    },

    async stop() {
      const response = await fetch(`${apiUrl}/dev/sample-sounds/${fileName}`);
      return URL.createObjectURL(await response.blob());
    },

    async endSession() {},
  };
}
