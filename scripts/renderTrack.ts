import path from 'node:path';

import { writeSparseFile } from './writeSparseFile';
import { LEVEL_TABLES, PROTOCOL_IDS } from '../src/domain/protocol';
import { buildSchedule, getTestStages } from '../src/domain/schedule';
import { planFirstTrack, renderTrack } from '../src/engine/track';

const COUNTDOWN_SEC = 5;

function exitWithUsage(message: string): never {
  console.error(message);
  console.error(`Usage: npm run render:track -- <output_path> [${PROTOCOL_IDS.join('|')}]`);
  process.exit(1);
}

const [pathArgument, protocolArgument = 'linear'] = process.argv.slice(2);
if (!pathArgument) exitWithUsage('output_path is required');
const protocolId = PROTOCOL_IDS.find((id) => id === protocolArgument.toLowerCase());
if (!protocolId) {
  exitWithUsage(`protocol id must be ${PROTOCOL_IDS.join(' or ')}, received ${protocolArgument}`);
}

// npm runs scripts in the package root; INIT_CWD is the caller's directory.
const outputPath = path.resolve(process.env.INIT_CWD ?? '.', pathArgument);
const schedule = buildSchedule(getTestStages(LEVEL_TABLES[protocolId]), COUNTDOWN_SEC);
const track = planFirstTrack(schedule);
try {
  writeSparseFile(outputPath, renderTrack(track, { soundOn: true }));
} catch (error) {
  exitWithUsage(`output_path is not writable: ${String(error)}`);
}

const durationSec = (schedule.durationMs / 1000).toFixed(3);
console.log(
  `Wrote ${outputPath}: ${schedule.legCount} shuttles in ${durationSec} s, ` +
    `from the start tone at ${-track.startOffsetMs / 1000} s`,
);
