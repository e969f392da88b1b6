import { RunDial } from './RunDial';
import type { RunTimingProps } from './SweepingRing';
import {
  formatCount,
  formatDuration,
  formatInteger,
  formatPace,
  formatTenths,
} from '../../domain/format';
import type { PacePlan } from '../../domain/runPlan';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Label } from '../Label';
import { Row } from '../Row';
import { StatRow } from '../StatRow';

interface Props extends RunTimingProps {
  plan: PacePlan;
}

export function PaceDashboard({ plan, ...timingProps }: Props) {
  const { progress, elapsedMs } = timingProps;
  const { completedLegs } = progress;
  return (
    <>
      <Row justify="space-between">
        <Label text="Free Pace" />
        <Badge text={formatPace(plan)} />
      </Row>
      <RunDial
        label="Legs done"
        value={formatInteger(completedLegs)}
        valueInWords={`${formatCount(completedLegs, 'leg')} done`}
        accent="secondary"
        {...timingProps}
      >
        <AppText color="textMuted">
          {plan.legCount === null ? 'Unlimited' : `of ${formatInteger(plan.legCount)}`}
        </AppText>
      </RunDial>
      <StatRow
        stats={[
          { value: formatTenths(plan.intervalSec), label: 's interval' },
          { value: formatInteger(completedLegs * plan.legMetres), label: 'metres' },
          { value: formatDuration(elapsedMs / 1000), label: 'elapsed' },
        ]}
      />
    </>
  );
}
