import { formatProtocolScore, formatTargetGap, PROTOCOL_NAMES } from '../../domain/format';
import type { PersonalBests } from '../../domain/history';
import type { ProtocolId } from '../../domain/protocol';
import type { Target } from '../../domain/target';
import { ButtonRow } from '../ButtonRow';
import { ListGroup } from '../ListGroup';

interface Props {
  target: Target | null;
  personalBests: PersonalBests;
  selectedProtocolId: ProtocolId;
  onPress: () => void;
}

function getDescription({ target, personalBests, selectedProtocolId }: Props): string {
  if (!target) return 'Pick a score to aim for';
  if (target.protocolId === selectedProtocolId) return formatTargetGap(target, personalBests);
  return `Applies only at ${PROTOCOL_NAMES[target.protocolId]} speeds`;
}

export function TargetCard(props: Props) {
  return (
    <ListGroup>
      <ButtonRow
        icon="flag"
        iconColor="highlight"
        title={props.target ? `Target ${formatProtocolScore(props.target)}` : 'Set a target'}
        description={getDescription(props)}
        onPress={props.onPress}
      />
    </ListGroup>
  );
}
