import type { AudioPlayback } from '@/services/audioPlayback';

/** An audio element cannot send the Authorization header, so the file is downloaded first. */
export const browserAudioPlayback: AudioPlayback = {
  async preparePlayback({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    return { uri: URL.createObjectURL(await response.blob()) };
  },
};
