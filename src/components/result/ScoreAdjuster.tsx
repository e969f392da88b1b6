import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Draft, hasRunToEnd } from '../../domain/draft';
import { formatScore } from '../../domain/format';
import { getScore, LEVEL_TABLES } from '../../domain/protocol';
import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ScorePicker } from '../ScorePicker';
import { Touchable } from '../Touchable';

const TITLE = 'Stopped earlier?';

interface Props {
  draft: Draft;
  onChange: (totalShuttles: number) => void;
}

export function ScoreAdjuster({ draft, onChange }: Props) {
  const isLateStopLikely = draft.wasLocked || hasRunToEnd(draft);
  const [isExpanded, setIsExpanded] = useState(isLateStopLikely);
  const levels = LEVEL_TABLES[draft.result.protocolId];
  const accentColor = isLateStopLikely ? 'highlight' : undefined;

  return (
    <Card style={[styles.card, isLateStopLikely && styles.prominentCard]}>
      <Touchable
        label={TITLE}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          icon="play-back-outline"
          iconColor={accentColor}
          title={TITLE}
          titleColor={accentColor}
          accessory={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.picker}>
          <AppText variant="caption" color="textMuted">
            The bleeps ran to {formatScore(getScore(levels, draft.measuredShuttles))}. Step back to
            the last line you reached in time.
          </AppText>
          <ScorePicker
            levels={levels}
            totalShuttles={draft.result.totalShuttles}
            maxShuttles={draft.measuredShuttles}
            onChange={onChange}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  prominentCard: { borderWidth: 1, borderColor: colors.highlight },
  picker: { gap: spacing.xs, paddingBottom: spacing.md },
});
