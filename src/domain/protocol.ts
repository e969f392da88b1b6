export const SHUTTLE_METRES = 20;
export const LEVEL_COUNT = 21;
export const PROTOCOL_IDS = ['linear', 'ncf'] as const;

export type ProtocolId = (typeof PROTOCOL_IDS)[number];

export interface LevelDef {
  level: number;
  speedKmh: number;
  shuttleSec: number;
  shuttles: number;
}

export type LevelTable = readonly LevelDef[];

/** One shuttle of a test. Both numbers start at 1. */
export interface Score {
  level: number;
  shuttle: number;
}

/** The duration of one 20 m shuttle at 1 km/h. */
const SHUTTLE_SEC_AT_ONE_KMH = 72;
const NOMINAL_LEVEL_SEC = 60;

/** The counts on the National Coaching Foundation recording, which follow no formula. */
const NCF_SHUTTLE_COUNTS = [
  7, 8, 8, 9, 9, 10, 10, 11, 11, 11, 12, 12, 13, 13, 13, 14, 14, 15, 15, 16, 16,
];

function createLevel(level: number, speedKmh: number, shuttles: number): LevelDef {
  return { level, speedKmh, shuttleSec: SHUTTLE_SEC_AT_ONE_KMH / speedKmh, shuttles };
}

export const LEVEL_TABLES: Record<ProtocolId, LevelTable> = {
  linear: Array.from({ length: LEVEL_COUNT }, (_, index) => {
    const speedKmh = 8 + 0.5 * index;
    const shuttles = Math.round((speedKmh * NOMINAL_LEVEL_SEC) / SHUTTLE_SEC_AT_ONE_KMH);
    return createLevel(index + 1, speedKmh, shuttles);
  }),
  ncf: NCF_SHUTTLE_COUNTS.map((shuttles, index) => {
    const speedKmh = index === 0 ? 8 : 8.5 + 0.5 * index;
    return createLevel(index + 1, speedKmh, shuttles);
  }),
};

export function getLevel(levels: LevelTable, level: number): LevelDef {
  const levelDef = levels[level - 1];
  if (!levelDef) {
    throw new RangeError(`level must be between 1 and ${levels.length}, received ${level}`);
  }
  return levelDef;
}

export function countShuttles(levels: LevelTable): number {
  return levels.reduce((sum, { shuttles }) => sum + shuttles, 0);
}

/** Counts the shuttles from the start of the test up to and including `score`. */
export function getTotalShuttles(levels: LevelTable, score: Score): number {
  return countShuttles(levels.slice(0, score.level - 1)) + score.shuttle;
}

/** The inverse of `getTotalShuttles`. */
export function getScore(levels: LevelTable, totalShuttles: number): Score {
  let shuttle = totalShuttles;
  for (const { level, shuttles } of levels) {
    if (shuttle >= 1 && shuttle <= shuttles) return { level, shuttle };
    shuttle -= shuttles;
  }
  throw new RangeError(
    `totalShuttles must be between 1 and ${countShuttles(levels)}, received ${totalShuttles}`,
  );
}

export function isValidScore(levels: LevelTable, { level, shuttle }: Score): boolean {
  return shuttle >= 1 && shuttle <= (levels[level - 1]?.shuttles ?? 0);
}

/** Returns the total at the same shuttle of another level, or at that level's last shuttle. */
export function moveToLevel(levels: LevelTable, totalShuttles: number, level: number): number {
  const { shuttle } = getScore(levels, totalShuttles);
  const { shuttles } = getLevel(levels, level);
  return getTotalShuttles(levels, { level, shuttle: Math.min(shuttle, shuttles) });
}
