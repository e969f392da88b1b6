import { format } from 'date-fns/format';
import { unparse } from 'papaparse';

import { formatTenths, PROTOCOL_NAMES } from './format';
import type { TestResult } from './result';

/** Without it, Excel decodes UTF-8 in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const NUMBER_OR_DATE_PATTERN = /^\s*\d[\d\s.,:/%eE-]*$/;

/** A leading apostrophe stops a spreadsheet from evaluating or converting `text`. */
function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text;
}

/** Level and shuttle are separate, because a spreadsheet reads 9-4 as a date. */
const COLUMNS: Record<string, (result: TestResult) => string | number | null> = {
  Date: (result) => format(result.startedAt, 'yyyy-MM-dd'),
  Time: (result) => format(result.startedAt, 'HH:mm'),
  'Test speeds': (result) => PROTOCOL_NAMES[result.protocolId],
  Level: (result) => result.level,
  Shuttle: (result) => result.shuttle,
  'Total shuttles': (result) => result.totalShuttles,
  'Distance (m)': (result) => result.distanceM,
  'Duration (s)': (result) => Math.floor(result.durationSec),
  'Speed (km/h)': (result) => formatTenths(result.speedKmh),
  'Estimated VO2max (ml/kg/min)': (result) => formatTenths(result.vo2max),
  Age: (result) => result.ageAtTest,
  Sex: (result) => result.sexAtTest,
  Device: (result) => result.source,
  Note: (result) => escapeText(result.note),
};

export function serializeCsv(results: readonly TestResult[]): string {
  const fields = Object.keys(COLUMNS);
  const data = results.map((result) => Object.values(COLUMNS).map((getCell) => getCell(result)));
  return `${BYTE_ORDER_MARK}${unparse({ fields, data })}\r\n`;
}
