import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

export interface PlayerState {
  positionMs: number;
  rate: number;
  isPaused: boolean;
}

/** Carries no position, because one would be stale by the time JavaScript receives it. */
export interface PlayerEvent {
  hasEnded: boolean;
  error: string | null;
}

export interface TrackPlayer {
  /** Reads the native player synchronously. */
  getState(): PlayerState;
  /** Must be called in the foreground. */
  enableLockedPlayback(): void;
  play(): void;
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  /** Keeps playing, from the start of the new track. */
  replaceTrack(uri: string): void;
  release(): void;
}

export interface AudioOutput {
  configureSession(): Promise<void>;
  createPlayer(uri: string, listener: (event: PlayerEvent) => void): TrackPlayer;
}

const STATUS_INTERVAL_MS = 100;

function createPlayer(uri: string, listener: (event: PlayerEvent) => void): TrackPlayer {
  const player = createAudioPlayer(
    { uri },
    { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  // Pitch correction splices the waveform, which would move a tone's onset.
  player.shouldCorrectPitch = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    listener({ hasEnded: status.didJustFinish, error: status.error }),
  );

  return {
    getState() {
      const { currentTime, playbackRate, timeControlStatus } = player.currentStatus;
      return {
        positionMs: currentTime * 1000,
        rate: playbackRate,
        isPaused: timeControlStatus === 'paused',
      };
    },
    enableLockedPlayback() {
      // Without the foreground service that this starts, Android stops playback after 3 minutes.
      if (Platform.OS === 'android') {
        const metadata = { title: 'Run in progress', artist: 'Turnline' };
        player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
      }
    },
    play: () => player.play(),
    // seekTo defaults to infinite tolerance on iOS; pass 0 for both bounds.
    seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate),
    replaceTrack: (nextUri) => player.replace({ uri: nextUri }),
    release() {
      subscription.remove();
      // remove() only unregisters the player: it neither stops nor frees it.
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export function createAudioOutput(): AudioOutput {
  return {
    configureSession: () =>
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'mixWithOthers',
      }),
    createPlayer,
  };
}
