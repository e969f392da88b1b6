import { readFileSync } from 'node:fs';

import { parseBackup, serializeBackups } from './backup';
import { buildResult } from '../../test/support/builders';

const sampleText = readFileSync('test/fixtures/backup-v1.json', 'utf8');
const sample = JSON.parse(sampleText);
const stringifySample = (overrides) => JSON.stringify({ ...sample, ...overrides });

it.each([
  ['the version 1 sample', sampleText],
  ['a byte order mark', `\uFEFF${sampleText}`],
  ['CRLF line ends', sampleText.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(sample, null, '\t')],
  ['no indentation', JSON.stringify(sample)],
])('parses %s', (_name, text) => {
  expect(parseBackup(text)).toEqual({ isValid: true, results: sample.results });
});

it('serializes the format of the sample', () => {
  expect(serializeBackups(sample.results, new Date(sample.exportedAt))).toEqual([sampleText]);
});

it.each([
  ['an empty file', ' \n', 'is empty'],
  ['a CSV file', 'Date,Time\r\n2027-01-09,18:00', "isn't a Turnline backup"],
  ["another app's JSON", '{"version":1,"results":[]}', "isn't a Turnline backup"],
  ['a truncated file', sampleText.slice(0, 400), 'incomplete'],
  ['a newer version', stringifySample({ version: 2 }), 'newer version'],
  ['over 5 MB', stringifySample({ padding: 'é'.repeat(2_600_000) }), 'over 5 MB'],
  ['2,001 results', stringifySample({ results: Array(2001).fill({}) }), 'has 2,001 results'],
  [
    'an invalid field',
    sampleText.replace('"watch"', '"tablet"'),
    'Result 2 in this backup has an invalid source',
  ],
  [
    'an impossible score',
    sampleText.replace('"shuttle": 4', '"shuttle": 40'),
    'Result 1 in this backup has an invalid score',
  ],
])('names the cause for %s', (_name, text, expectedPhrase) => {
  expect(parseBackup(text)).toEqual({
    isValid: false,
    message: expect.stringContaining(expectedPhrase),
  });
});

it('splits 2,001 results into files that can each be restored', () => {
  const results = Array.from({ length: 2001 }, () => buildResult());
  const texts = serializeBackups(results, new Date());
  expect(texts.map((text) => parseBackup(text).results.length)).toEqual([2000, 1]);
});
