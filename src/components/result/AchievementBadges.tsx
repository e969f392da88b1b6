import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { countShuttles, LEVEL_TABLES } from '../../domain/protocol';
import type { TestResult } from '../../domain/result';
import { Badge } from '../Badge';

interface Props {
  result: TestResult;
  /** The previous best in the result's own protocol. */
  personalBest: TestResult | undefined;
}

export function AchievementBadges({ result, personalBest }: Props) {
  const { protocolId, totalShuttles } = result;
  const isComplete = totalShuttles === countShuttles(LEVEL_TABLES[protocolId]);
  const isBest = totalShuttles > (personalBest?.totalShuttles ?? 0);
  return (
    <>
      {isComplete && <Badge icon="checkmark-circle" variant="positive" text="Test completed" />}
      {isBest && (
        <Animated.View entering={ZoomIn.delay(200)} style={styles.animatedBadge}>
          <Badge
            icon="trophy"
            variant="highlightFilled"
            text={personalBest ? 'New personal best' : 'Your score to beat'}
          />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  animatedBadge: { maxWidth: '100%' },
});
