import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Row } from '../Row';

interface Props {
  value: string;
  caption: string;
  color: ColorName;
  /** Badges, shown above the value. */
  children?: ReactNode;
}

export function ResultHero({ value, caption, color, children }: Props) {
  return (
    <View>
      {children && (
        <View style={styles.badges}>
          <Row justify="center">{children}</Row>
        </View>
      )}
      <AppText role="heading" variant="hero" color={color} align="center">
        {value}
      </AppText>
      <AppText color="textMuted" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The steppers below must not move when an adjustment removes a badge.
  badges: { minHeight: 28 },
});
