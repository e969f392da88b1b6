import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

const EXPORT_DIRECTORY = 'dist';

function readExportedJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

/** Reads the output of `npm run build:bundles`. Source paths start at the repository root. */
export function readBundle(platform: Platform) {
  const { bundle } = readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  const assets = readExportedJson<Record<string, { name: string; type: string }>>('assetmap.json');
  return {
    sizeBytes: statSync(path.join(EXPORT_DIRECTORY, bundle)).size,
    sourcePaths: sources,
    fontNames: Object.values(assets).flatMap(({ name, type }) => (type === 'ttf' ? [name] : [])),
  };
}
