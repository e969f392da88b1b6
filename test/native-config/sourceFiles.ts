import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Concatenates the files below `directory` whose names end with `suffix`. */
export function readFiles(directory: string, suffix: string): string {
  return listFiles(directory, suffix)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Returns one sorted entry per match of `pattern`: its capture groups joined with "/". */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match.slice(1).join('/')).sort();
}
