import { parse } from 'papaparse';

import { serializeCsv } from './csv';
import { buildResult } from '../../test/support/builders';

function exportAndParseRow(overrides) {
  return parse(serializeCsv([buildResult(overrides)]), { header: true }).data[0];
}

it('writes level and shuttle as separate columns', () => {
  expect(exportAndParseRow({ level: 9, shuttle: 10 })).toMatchObject({ Level: '9', Shuttle: '10' });
});

it('writes the local date and time', () => {
  expect(exportAndParseRow({ startedAt: '2026-06-30T23:30:00.000Z' })).toMatchObject({
    Date: '2026-07-01',
    Time: '00:30',
  });
});

it('labels NCF results', () => {
  expect(exportAndParseRow({ protocolId: 'ncf' })['Test speeds']).toBe('NCF');
});

it('starts with a byte order mark, so that Excel keeps accents', () => {
  const bytes = Buffer.from(serializeCsv([buildResult()]));
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each(['=1+1', '+2 levels', '-3 °C', '@coach', ' =1+1', '=1+1\nsecond line'])(
  'escapes the formula-like note %j',
  (note) => {
    expect(exportAndParseRow({ note }).Note).toBe(`'${note}`);
  },
);

it.each(['9-4', '1/2', '007', '8:33'])('escapes the date-like or numeric note %j', (note) => {
  expect(exportAndParseRow({ note }).Note).toBe(`'${note}`);
});

it('keeps commas, quotes, line breaks and accents in a note', () => {
  const note = 'Léo said "go",\nthen rain';
  expect(exportAndParseRow({ note }).Note).toBe(note);
});
