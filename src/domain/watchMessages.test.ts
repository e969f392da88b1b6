import { describe, expect, it } from '@jest/globals';
import { readdirSync, readFileSync } from 'node:fs';

import { createTestResult, type TestResult } from './result';
import { parseSyncEnvelope, type WatchContext } from './watchMessages';

/** test/swift/WatchCoreTests/WireFormatTests.swift reads the same files. */
const FIXTURE_DIRECTORY = 'test/fixtures/envelopes';
const RESULT_ID = '6f1c2b9e-4d3a-4b7c-9e21-0a5d8c7f3e14';

const WATCH_RESULT: TestResult = {
  ...createTestResult(
    {
      id: RESULT_ID,
      startedAt: '2027-01-09T10:15:30.250Z',
      protocolId: 'linear',
      totalShuttles: 70,
      elapsedMs: 513_500,
    },
    { ageYears: 25, sex: 'female' },
  ),
  source: 'watch',
  syncState: 'pending',
};

function readFixture(fileName: string): string {
  return readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8');
}

describe('parseSyncEnvelope', () => {
  it('decodes a result and converts its id to lower case', () => {
    expect(parseSyncEnvelope(readFixture('result.json'))).toEqual({
      type: 'result',
      version: 1,
      result: WATCH_RESULT,
    });
  });

  it('decodes an omitted ageAtTest as null', () => {
    expect(parseSyncEnvelope(readFixture('result-unknown-age.json'))).toMatchObject({
      result: { ageAtTest: null },
    });
  });

  it.each(['ack', 'delete'])('decodes an envelope of type %s', (type) => {
    expect(parseSyncEnvelope(readFixture(`${type}.json`))).toEqual({ type, id: RESULT_ID });
  });

  it.each(readdirSync(FIXTURE_DIRECTORY).filter((fileName) => fileName.startsWith('invalid-')))(
    'rejects %s',
    (fileName) => {
      expect(parseSyncEnvelope(readFixture(fileName))).toBeNull();
    },
  );

  it('rejects truncated JSON', () => {
    expect(parseSyncEnvelope(readFixture('result.json').slice(0, 100))).toBeNull();
  });

  it('rejects a result whose score does not match totalShuttles', () => {
    const result = { ...WATCH_RESULT, totalShuttles: 71 };

    expect(parseSyncEnvelope(JSON.stringify({ type: 'result', version: 1, result }))).toBeNull();
  });
});

describe('the context fixture', () => {
  it('has exactly the fields of WatchContext', () => {
    const expectedContext: WatchContext = {
      version: 1,
      profile: { ageYears: 14, sex: 'male' },
      settings: {
        countdownSec: 10,
        soundOn: true,
        hapticsOn: false,
        spokenLevels: true,
        lastPaceIntervalSec: 7.5,
        lastPaceLegMetres: 25,
        lastPaceLegCount: null,
        protocolId: 'ncf',
        target: { protocolId: 'ncf', level: 8, shuttle: 8 },
      },
      latestVo2: 50.2,
      latestDate: '2027-01-08T17:00:00.000Z',
      deletedAllAt: null,
    };

    expect(JSON.parse(readFixture('context.json'))).toEqual(expectedContext);
  });
});
