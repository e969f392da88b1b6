import { StyleSheet, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { AppText } from './AppText';
import { SHUTTLE_METRES } from '../domain/protocol';
import { colors } from '../theme';

const WIDTH = 320;
const HEIGHT = 92;

export function CourseDiagram() {
  return (
    <View
      accessible
      role="img"
      aria-label={`Two lines, ${SHUTTLE_METRES} metres apart. Run back and forth between them.`}
      style={styles.diagram}
    >
      <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M37 4V88M283 4V88" stroke={colors.border} />
          <Path d="M54 16H266M257 8l9 8-9 8" stroke={colors.primary} />
          <Path d="M266 76H54M63 68l-9 8 9 8" stroke={colors.textMuted} />
          <Path
            d="M7 59l7-24 7 24ZM2 60H26M299 59l7-24 7 24ZM294 60H318"
            fill={colors.primary}
            stroke={colors.primary}
          />
        </G>
      </Svg>
      <AppText variant="heading">{SHUTTLE_METRES} m</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { aspectRatio: WIDTH / HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
