import { formatCount, formatScore } from '../../domain/format';
import { countShuttlesToTarget, type Target } from '../../domain/target';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';

interface Props {
  target: Target;
  totalShuttles: number;
}

export function TargetOutcomeCard({ target, totalShuttles }: Props) {
  const shuttleCount = countShuttlesToTarget(target, totalShuttles);
  const title = `Target ${formatScore(target)}`;
  return (
    <ListGroup>
      {shuttleCount === 0 ? (
        <ListRow
          icon="checkmark-circle"
          iconColor="highlight"
          title={`${title} met`}
          titleColor="highlight"
        />
      ) : (
        <ListRow
          icon="flag"
          iconColor="highlight"
          title={title}
          value={`${formatCount(shuttleCount, 'shuttle')} short`}
        />
      )}
    </ListGroup>
  );
}
