import { format } from 'date-fns/format';

import {
  BACKUP_TOO_LARGE_MESSAGE,
  MAX_BACKUP_BYTES,
  parseBackup,
  type ParsedBackup,
  serializeBackups,
} from '../../domain/backup';
import { serializeCsv } from '../../domain/csv';
import type { TestResult } from '../../domain/result';
import { encodeEntry } from '../../domain/storedState';
import type { Services } from '../../services';
import type { ExportFile } from '../../services/fileSharing';
import { selectResultsNewestFirst } from '../selectors/resultSelectors';
import { selectIsKeyLoaded } from '../selectors/storageSelectors';
import { addMissingResults, resultsRestored } from '../slices/resultsSlice';
import type { AppThunk } from '../types';

export type ExportFormat = 'csv' | 'backup';

export type RestoreOutcome =
  | { status: 'restored'; addedCount: number; existingCount: number; isPersisted: boolean }
  | { status: 'rejected'; message: string };

function createExportFiles(
  exportFormat: ExportFormat,
  results: readonly TestResult[],
  now: Date,
): ExportFile[] {
  const date = format(now, 'yyyy-MM-dd');
  if (exportFormat === 'csv') {
    const name = `turnline-results-${date}.csv`;
    return [{ name, mimeType: 'text/csv', text: serializeCsv(results) }];
  }
  return serializeBackups(results, now).map((text, index, texts) => {
    const suffix = texts.length > 1 ? `-part-${index + 1}-of-${texts.length}` : '';
    return { name: `turnline-backup-${date}${suffix}.json`, mimeType: 'application/json', text };
  });
}

/** Resolves to `false` when a file could not be handed to the share sheet. */
export function exportResults(exportFormat: ExportFormat): AppThunk<Promise<boolean>> {
  return async (_dispatch, getState, { services }) => {
    const results = selectResultsNewestFirst(getState());
    try {
      for (const file of createExportFiles(exportFormat, results, services.clock.getDate())) {
        await services.fileSharing.shareFile(file);
      }
      return true;
    } catch (error) {
      services.logger.logError(`Exporting format ${exportFormat} failed`, error);
      return false;
    }
  };
}

async function pickBackup({ fileSharing, logger }: Services): Promise<ParsedBackup | null> {
  try {
    const file = await fileSharing.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      return { isValid: false, message: BACKUP_TOO_LARGE_MESSAGE };
    }
    return parseBackup(await file.readText());
  } catch (error) {
    logger.logError('Reading the picked file failed', error);
    const message = "This file couldn't be read as text. Choose a Turnline backup (.json).";
    return { isValid: false, message };
  }
}

/** Resolves to `null` when the user cancels the file picker. */
export function restoreBackup(): AppThunk<Promise<RestoreOutcome | null>> {
  return async (dispatch, getState, { services, persistence }) => {
    if (!selectIsKeyLoaded(getState(), 'results')) {
      const message = "Your saved results can't be read at the moment, so none can be added.";
      return { status: 'rejected', message };
    }
    const backup = await pickBackup(services);
    if (!backup) return null;
    if (!backup.isValid) return { status: 'rejected', message: backup.message };

    const { results } = getState();
    if (encodeEntry(addMissingResults(results, backup.results)) === null) {
      const message = 'Together with your current results, this is more than Turnline can hold.';
      return { status: 'rejected', message };
    }
    const backupIds = [...new Set(backup.results.map(({ id }) => id))];
    const existingCount = backupIds.filter((id) => results.resultsById[id]).length;
    dispatch(resultsRestored(backup.results));
    return {
      status: 'restored',
      addedCount: backupIds.length - existingCount,
      existingCount,
      isPersisted: await persistence.persistResults(),
    };
  };
}
