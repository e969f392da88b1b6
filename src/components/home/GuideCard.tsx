import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { CourseDiagram } from '../CourseDiagram';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface Props {
  onPress: () => void;
}

export function GuideCard({ onPress }: Props) {
  return (
    <Touchable label="How the test works" onPress={onPress}>
      <Card>
        <CourseDiagram />
        <View style={styles.caption}>
          <View style={styles.text}>
            <AppText variant="bodyStrong">How the test works</AppText>
            <AppText variant="caption" color="textMuted">
              Mark two lines and check your sound
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
