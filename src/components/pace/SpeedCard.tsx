import { StyleSheet } from 'react-native';

import { formatTenths } from '../../domain/format';
import { findLevelAtSpeed } from '../../domain/pace';
import { LEVEL_TABLES, type ProtocolId } from '../../domain/protocol';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Label } from '../Label';
import { Measurement } from '../Measurement';
import { Row } from '../Row';

interface Props {
  /** `null` while the leg distance is invalid. */
  speedKmh: number | null;
  protocolId: ProtocolId;
}

export function SpeedCard({ speedKmh, protocolId }: Props) {
  const level = speedKmh === null ? null : findLevelAtSpeed(LEVEL_TABLES[protocolId], speedKmh);
  const levelName = protocolId === 'ncf' ? 'NCF level' : 'Level';
  return (
    <Card style={styles.card}>
      <Label text="Equivalent speed" />
      <Row justify="space-between">
        <Measurement
          value={speedKmh === null ? '—' : formatTenths(speedKmh)}
          unit="km/h"
          color="secondary"
        />
        {level !== null && <Badge text={`${levelName} ${level} pace`} isSmall />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
});
