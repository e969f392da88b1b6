import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

interface Props {
  text: string;
  align?: 'center';
}

/** A small upper-case caption. "VO₂max" keeps its own case. */
export function Label({ text, align }: Props) {
  return (
    <AppText variant="smallStrong" color="textMuted" align={align} style={styles.label}>
      {text.toUpperCase().replace('VO₂MAX', 'VO₂max')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 1 },
});
