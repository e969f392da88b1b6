import { formatCount, formatScore } from '../../domain/format';
import { countShuttlesToTarget, type Target } from '../../domain/target';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

interface Props {
  target: Target;
  totalShuttles: number;
}

export function TargetOutcome({ target, totalShuttles }: Props) {
  const shuttleCount = countShuttlesToTarget(target, totalShuttles);
  const score = formatScore(target);
  return (
    <Row justify="center">
      <Icon name={shuttleCount === 0 ? 'checkmark-circle' : 'flag'} color="highlight" size={16} />
      <AppText variant="captionStrong" color="highlight" align="center">
        {shuttleCount === 0
          ? `Target ${score} met`
          : `${formatCount(shuttleCount, 'shuttle')} short of target ${score}`}
      </AppText>
    </Row>
  );
}
