import { type Cue, getCue } from '../domain/schedule';
import type { Services } from '../services';
import { runIsolated } from './runIsolated';
import type { RunOptions } from './runOptions';
import { getToneDurationMs } from './tones';

/** Older feedback would mislead the runner, so it is skipped. */
const MAX_LATENESS_MS = 250;
/** Speech that is still playing this long before the next bleep is cut off. */
const SPEECH_CUTOFF_LEAD_MS = 500;

interface Announcement {
  text: string;
  offsetMs: number;
}

/** Produces the feedback that the audio track cannot hold: haptics and speech. */
export class CueFeedback {
  private nextCueIndex = 0;
  private announcement: Announcement | null = null;
  private speechCutoffMs = Infinity;

  constructor(
    private readonly services: Pick<Services, 'haptics' | 'logger' | 'speech'>,
    private readonly options: RunOptions,
  ) {}

  private get isSpeechEnabled(): boolean {
    return this.options.soundOn && this.options.spokenLevels;
  }

  prepareSpeech(): void {
    const { logger, speech } = this.services;
    if (this.isSpeechEnabled) void runIsolated(logger, 'speech.prepare', () => speech.prepare());
  }

  fireDueFeedback(elapsedMs: number, isAudioInterrupted: boolean): void {
    const { schedule, hapticsOn, soundOn } = this.options;
    // Haptics replace lost sound even when their setting is off: the runner needs one signal.
    const shouldVibrate = hapticsOn || (soundOn && isAudioInterrupted);

    while (this.getNextCueOffsetMs() <= elapsedMs) {
      const cue = getCue(schedule, this.nextCueIndex);
      this.nextCueIndex += 1;
      if (elapsedMs - cue.offsetMs > MAX_LATENESS_MS) continue;
      if (shouldVibrate) this.playHaptic(cue);
      if (this.isSpeechEnabled) this.announcement = this.createAnnouncement(cue);
    }
    this.advanceSpeech(elapsedMs);
  }

  /** Returns the offset at which `fireDueFeedback` next has work, or `Infinity`. */
  getNextOffsetMs(): number {
    const announcementOffsetMs = this.announcement?.offsetMs ?? Infinity;
    return Math.min(this.getNextCueOffsetMs(), announcementOffsetMs, this.speechCutoffMs);
  }

  stopSpeech(): void {
    if (this.speechCutoffMs === Infinity) return;
    this.speechCutoffMs = Infinity;
    const { logger, speech } = this.services;
    void runIsolated(logger, 'speech.stop', () => speech.stop());
  }

  private getNextCueOffsetMs(): number {
    const { schedule } = this.options;
    if (this.nextCueIndex >= schedule.cueCount) return Infinity;
    return getCue(schedule, this.nextCueIndex).offsetMs;
  }

  private playHaptic(cue: Cue): void {
    const { haptics, logger } = this.services;
    const pattern = cue.completedLegs === this.options.targetLegCount ? 'target' : cue.type;
    void runIsolated(logger, 'haptics.playPattern', () => haptics.playPattern(pattern));
  }

  private createAnnouncement(cue: Cue): Announcement | null {
    const sentences: string[] = [];
    if (cue.completedLegs === this.options.targetLegCount) sentences.push('Target reached');
    if (cue.type === 'levelUp') {
      const stageIndex = this.options.schedule.stages.findIndex(
        (stage) => stage.precedingLegCount === cue.completedLegs,
      );
      sentences.push(`Level ${stageIndex + 1}`);
    }
    if (sentences.length === 0) return null;
    return { text: sentences.join('. '), offsetMs: cue.offsetMs + getToneDurationMs(cue.type) };
  }

  private advanceSpeech(elapsedMs: number): void {
    if (this.speechCutoffMs <= elapsedMs) this.stopSpeech();
    if (!this.announcement || this.announcement.offsetMs > elapsedMs) return;

    const { text, offsetMs } = this.announcement;
    this.announcement = null;
    if (elapsedMs - offsetMs > MAX_LATENESS_MS) return;
    this.speechCutoffMs = this.getNextCueOffsetMs() - SPEECH_CUTOFF_LEAD_MS;
    const { logger, speech } = this.services;
    void runIsolated(logger, 'speech.speak', () => speech.speak(text));
  }
}
