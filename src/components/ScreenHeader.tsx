import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LIMITED_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '../theme';

interface Props {
  title: string;
  onBack: () => void;
}

export function ScreenHeader({ title, onBack }: Props) {
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      <AppText
        role="heading"
        variant="button"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  title: { flex: 1, marginRight: TOUCH_TARGET_SIZE },
});
