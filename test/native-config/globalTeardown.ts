import { rmSync } from 'node:fs';

import { resolvePrebuildPath } from './prebuildOutput';

export default function removePrebuildDirectory(): void {
  rmSync(resolvePrebuildPath(), { recursive: true });
}
