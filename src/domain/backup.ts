import { z } from 'zod';

import { formatInteger } from './format';
import { countUtf8Bytes, parseJson } from './json';
import { type TestResult, testResultSchema } from './result';

export const MAX_BACKUP_BYTES = 5_000_000;
const MAX_BACKUP_RESULTS = 2000;
export const BACKUP_TOO_LARGE_MESSAGE = 'This file is over 5 MB, the limit for a backup.';

const BACKUP_FORMAT = 'turnline-backup';
const BACKUP_VERSION = 1;
const INCOMPLETE_MESSAGE = 'This backup is incomplete or damaged. Copy or export it again.';

const headerSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

export type ParsedBackup =
  { isValid: true; results: TestResult[] } | { isValid: false; message: string };

function rejectBackup(message: string): ParsedBackup {
  return { isValid: false, message };
}

function describeUnrecognizedText(text: string): string {
  if (text === '') return 'This file is empty.';
  if (text.startsWith('{') && text.includes(BACKUP_FORMAT)) return INCOMPLETE_MESSAGE;
  return "This isn't a Turnline backup. Look for a .json file whose name starts with turnline-backup.";
}

/** Accepts a backup whole or not at all. `message` is written for the user. */
export function parseBackup(text: string): ParsedBackup {
  if (text.length > MAX_BACKUP_BYTES || countUtf8Bytes(text) > MAX_BACKUP_BYTES) {
    return rejectBackup(BACKUP_TOO_LARGE_MESSAGE);
  }

  // trim() also removes a byte order mark.
  const trimmedText = text.trim();
  const backup = headerSchema.safeParse(parseJson(trimmedText)).data;
  if (!backup) return rejectBackup(describeUnrecognizedText(trimmedText));
  if (backup.version > BACKUP_VERSION) {
    return rejectBackup('This backup is from a newer version of Turnline. Update the app first.');
  }
  if (!Array.isArray(backup.results)) return rejectBackup(INCOMPLETE_MESSAGE);
  if (backup.results.length > MAX_BACKUP_RESULTS) {
    return rejectBackup(
      `This backup has ${formatInteger(backup.results.length)} results. ` +
        `The limit for one file is ${formatInteger(MAX_BACKUP_RESULTS)}.`,
    );
  }

  const results: TestResult[] = [];
  for (const [index, item] of backup.results.entries()) {
    const parsed = testResultSchema.safeParse(item);
    if (!parsed.success) {
      const fieldName = String(parsed.error.issues[0]?.path[0] ?? 'score');
      return rejectBackup(`Result ${index + 1} in this backup has an invalid ${fieldName}.`);
    }
    results.push(parsed.data);
  }
  return { isValid: true, results };
}

/** Returns one text for each `MAX_BACKUP_RESULTS` results, so that every file can be restored. */
export function serializeBackups(results: readonly TestResult[], exportedAt: Date): string[] {
  return Array.from({ length: Math.ceil(results.length / MAX_BACKUP_RESULTS) }, (_, index) => {
    const backup = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt,
      results: results.slice(index * MAX_BACKUP_RESULTS, (index + 1) * MAX_BACKUP_RESULTS),
    };
    return `${JSON.stringify(backup, null, 2)}\n`;
  });
}
