import { Badge } from './Badge';
import type { ProtocolId } from '../domain/protocol';

interface Props {
  protocolId: ProtocolId;
}

/** The default protocol is not labelled. */
export function ProtocolBadge({ protocolId }: Props) {
  return protocolId === 'ncf' ? <Badge text="NCF speeds" /> : null;
}
