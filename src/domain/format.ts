import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import type { PersonalBests } from './history';
import { getPaceSpeedKmh, type PaceSettings } from './pace';
import type { ProfileFields } from './profile';
import type { ProtocolId, Score } from './protocol';
import { countShuttlesToTarget, type Target } from './target';

export const PROTOCOL_NAMES: Record<ProtocolId, string> = { linear: 'Gradual', ncf: 'NCF' };

const integerFormat = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatTenths(value: number): string {
  return value.toFixed(1);
}

/** `formatCount(2, 'leg')` is "2 legs". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatScore({ level, shuttle }: Score): string {
  return `${level}-${shuttle}`;
}

/** Labels an NCF score, which must never be mistaken for one at the default speeds. */
export function formatProtocolScore(score: Score & { protocolId: ProtocolId }): string {
  return score.protocolId === 'ncf' ? `${formatScore(score)} NCF` : formatScore(score);
}

export function formatScoreInWords({ level, shuttle }: Score): string {
  return `Level ${level}, shuttle ${shuttle}`;
}

/** Formats whole elapsed seconds as m:ss, or h:mm:ss from one hour. */
export function formatDuration(durationSec: number): string {
  const hours = Math.floor(durationSec / 3600);
  const minutes = String(Math.floor(durationSec / 60) % 60);
  const seconds = String(Math.floor(durationSec) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

export function formatDate(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy');
}

export function formatDayAndMonth(timestamp: string): string {
  return format(timestamp, 'd MMM');
}

export function formatDateTime(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

export function formatRecentTime(timestamp: string, today: Date): string {
  return format(timestamp, isSameDay(timestamp, today) ? "'today', HH:mm" : 'd MMM, HH:mm');
}

export function formatProfile({ ageYears, sex }: ProfileFields): string {
  const age = ageYears === null ? 'Age not set' : String(ageYears);
  return sex === 'unspecified' ? age : `${age}, ${sex}`;
}

export function formatTargetGap(target: Target, personalBests: PersonalBests): string {
  const best = personalBests[target.protocolId];
  if (!best) return 'Run a test to see how close you are';
  const shuttleCount = countShuttlesToTarget(target, best.totalShuttles);
  if (shuttleCount === 0) return `Met by your best, ${formatScore(best)}`;
  return `${formatCount(shuttleCount, 'more shuttle')} than your best`;
}

export function formatPace({ legMetres, intervalSec }: PaceSettings): string {
  return `${legMetres} m legs · ${formatTenths(getPaceSpeedKmh(legMetres, intervalSec))} km/h`;
}
