import { AppText } from './AppText';
import { Card } from './Card';
import { Section } from './Section';
import { SegmentedControl } from './SegmentedControl';
import { PROTOCOL_NAMES } from '../domain/format';
import { PROTOCOL_IDS, type ProtocolId } from '../domain/protocol';

export const PROTOCOL_OPTIONS = PROTOCOL_IDS.map((value) => ({
  value,
  label: PROTOCOL_NAMES[value],
}));

interface Props {
  value: ProtocolId;
  onChange: (protocolId: ProtocolId) => void;
}

export function ProtocolPicker(props: Props) {
  return (
    <Section title="Test speeds">
      <Card>
        <SegmentedControl label="Test speeds" options={PROTOCOL_OPTIONS} isInCard {...props} />
        <AppText variant="caption" color="textMuted">
          Gradual rises by 0.5 km/h a level, from 8 to 18. NCF follows the widely used National
          Coaching Foundation recording, which is 0.5 km/h faster from level 2.
        </AppText>
      </Card>
    </Section>
  );
}
