import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatInteger, formatTenths } from '../../domain/format';
import {
  getTotalShuttles,
  LEVEL_TABLES,
  type ProtocolId,
  SHUTTLE_METRES,
} from '../../domain/protocol';
import { colors, LIMITED_FONT_SCALE, spacing } from '../../theme';
import { AppText, MaxFontScaleContext } from '../AppText';
import { Card } from '../Card';
import { PROTOCOL_OPTIONS } from '../ProtocolPicker';
import { SegmentedControl } from '../SegmentedControl';

const COLUMN_NAMES = ['Level', 'km/h', 'Shuttles', 'Total m'];

function getRows(protocolId: ProtocolId): string[][] {
  const levels = LEVEL_TABLES[protocolId];
  return levels.map(({ level, speedKmh, shuttles }) => [
    String(level),
    formatTenths(speedKmh),
    String(shuttles),
    formatInteger(getTotalShuttles(levels, { level, shuttle: shuttles }) * SHUTTLE_METRES),
  ]);
}

interface Props {
  initialProtocolId: ProtocolId;
}

export function LevelTableCard({ initialProtocolId }: Props) {
  const [protocolId, setProtocolId] = useState(initialProtocolId);
  return (
    <Card>
      <SegmentedControl
        label="Table to show"
        options={PROTOCOL_OPTIONS}
        value={protocolId}
        onChange={setProtocolId}
        isInCard
      />
      <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
        <View aria-hidden style={styles.row}>
          {COLUMN_NAMES.map((name) => (
            <AppText key={name} variant="small" color="textMuted" style={styles.cell}>
              {name}
            </AppText>
          ))}
        </View>
        {getRows(protocolId).map((cells, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            aria-label={cells.map((cell, index) => `${COLUMN_NAMES[index]} ${cell}`).join(', ')}
            style={[styles.row, styles.divider]}
          >
            {cells.map((cell, index) => (
              <AppText
                key={index}
                variant={index === 0 ? 'captionStrong' : 'caption'}
                color={index === 0 ? 'primary' : 'text'}
                style={styles.cell}
              >
                {cell}
              </AppText>
            ))}
          </View>
        ))}
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: spacing.xs },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { flex: 1, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
