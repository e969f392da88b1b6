import type { ReactNode } from 'react';

import { ResultHero } from './ResultHero';
import { formatScore, formatScoreInWords } from '../../domain/format';
import type { TestResult } from '../../domain/result';
import type { Target } from '../../domain/target';
import { LevelBars } from '../LevelBars';
import { ProtocolBadge } from '../ProtocolBadge';

interface Props {
  result: TestResult;
  /** A target of the result's own protocol. */
  target: Target | null;
  /** Further badges. */
  children: ReactNode;
}

export function ScoreHero({ result, target, children }: Props) {
  return (
    <>
      <ResultHero value={formatScore(result)} caption={formatScoreInWords(result)} color="primary">
        {children}
        <ProtocolBadge protocolId={result.protocolId} />
      </ResultHero>
      <LevelBars currentLevel={result.level} targetLevel={target?.level} height={40} />
    </>
  );
}
