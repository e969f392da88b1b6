import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { type RunTimingProps, SweepingRing } from './SweepingRing';
import { type AccentName, DISPLAY_LINE_HEIGHT_RATIO } from '../../theme';
import { AppText } from '../AppText';
import { Label } from '../Label';

const INITIAL_SIZE = 280;
/** A smaller dial has no room for the label. */
const MIN_LABELLED_SIZE = 220;

interface Props extends RunTimingProps {
  label: string;
  value: string;
  valueInWords: string;
  accent: AccentName;
  /** Shown beneath the value. */
  children: ReactNode;
}

/** The ring and its figures, as large as the free space allows. */
export function RunDial({ label, value, valueInWords, children, ...ringProps }: Props) {
  const [size, setSize] = useState(INITIAL_SIZE);
  const fontSize = size * Math.min(0.42, 1.55 / value.length);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize(Math.min(layout.width, layout.height));

  return (
    <View style={styles.dial} onLayout={handleLayout}>
      <SweepingRing size={size} {...ringProps} />
      {size >= MIN_LABELLED_SIZE && <Label text={label} />}
      <AppText
        variant="hero"
        aria-label={valueInWords}
        style={{ fontSize, lineHeight: fontSize * DISPLAY_LINE_HEIGHT_RATIO }}
      >
        {value}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
