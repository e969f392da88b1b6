import { LevelFlash } from './LevelFlash';
import { RunDial } from './RunDial';
import { ShuttleDots } from './ShuttleDots';
import type { RunTimingProps } from './SweepingRing';
import {
  formatCount,
  formatDuration,
  formatInteger,
  formatScore,
  formatScoreInWords,
  formatTenths,
} from '../../domain/format';
import { getLevel, getScore, LEVEL_TABLES, SHUTTLE_METRES } from '../../domain/protocol';
import type { TestPlan } from '../../domain/runPlan';
import { countShuttlesToTarget, type Target } from '../../domain/target';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Label } from '../Label';
import { LevelBars } from '../LevelBars';
import { Row } from '../Row';
import { StatRow } from '../StatRow';
import { useIsCompactWindow } from '../useIsCompactWindow';

interface Props extends RunTimingProps {
  plan: TestPlan;
}

export function TestDashboard({ plan: { protocolId, target }, ...timingProps }: Props) {
  const { progress, elapsedMs } = timingProps;
  const isCompact = useIsCompactWindow();
  const { completedLegs, currentLeg } = progress;
  const levels = LEVEL_TABLES[protocolId];
  const score = getScore(levels, currentLeg);
  const { shuttles, speedKmh } = getLevel(levels, score.level);

  return (
    <>
      <LevelFlash level={score.level} />
      <Row justify="space-between">
        <Label text={protocolId === 'ncf' ? 'NCF test' : 'Bleep test'} />
        {target && <TargetBadge target={target} completedShuttles={completedLegs} />}
      </Row>
      <RunDial
        label="Level · shuttle"
        value={formatScore(score)}
        valueInWords={formatScoreInWords(score)}
        accent="primary"
        {...timingProps}
      >
        <ShuttleDots shuttleCount={shuttles} currentShuttle={score.shuttle} />
        <AppText variant="caption" color="textMuted">
          {completedLegs === 0
            ? 'First shuttle'
            : `Completed ${formatScore(getScore(levels, completedLegs))}`}
        </AppText>
      </RunDial>
      <LevelBars
        currentLevel={score.level}
        targetLevel={target?.level}
        height={isCompact ? 24 : 44}
      />
      <StatRow
        stats={[
          { value: formatTenths(speedKmh), label: 'km/h' },
          { value: formatInteger(completedLegs * SHUTTLE_METRES), label: 'metres' },
          { value: formatDuration(elapsedMs / 1000), label: 'elapsed' },
        ]}
      />
    </>
  );
}

function TargetBadge({ target, completedShuttles }: { target: Target; completedShuttles: number }) {
  const shuttleCount = countShuttlesToTarget(target, completedShuttles);
  const score = formatScore(target);
  return shuttleCount === 0 ? (
    <Badge icon="checkmark-circle" variant="highlightFilled" text={`Target ${score} reached`} />
  ) : (
    <Badge
      icon="flag"
      variant="highlight"
      text={`${formatCount(shuttleCount, 'shuttle')} to ${score}`}
    />
  );
}
