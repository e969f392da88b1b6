import type { ReactNode } from 'react';

import { ResultHero } from './ResultHero';
import { formatScore, formatScoreInWords } from '../../domain/format';
import type { TestResult } from '../../domain/result';
import type { Target } from '../../domain/target';
import { LevelBars } from '../LevelBars';

interface Props {
  result: TestResult;
  /** A target of the result's own protocol. */
  target: Target | null;
  /** Badges, shown above the score. */
  children: ReactNode;
}

export function ScoreHero({ result, target, children }: Props) {
  const protocolSuffix = result.protocolId === 'ncf' ? ' · NCF speeds' : '';
  return (
    <>
      <ResultHero
        value={formatScore(result)}
        caption={formatScoreInWords(result) + protocolSuffix}
        color="primary"
      >
        {children}
      </ResultHero>
      <LevelBars currentLevel={result.level} targetLevel={target?.level} height={40} />
    </>
  );
}
