import { StyleSheet, View } from 'react-native';

import type { ProtocolId } from '../../domain/protocol';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { Row } from '../Row';

interface Props {
  protocolId: ProtocolId;
  onOpenGuide: () => void;
}

export function HomeHeader({ protocolId, onOpenGuide }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.brand}>
        <Row>
          <Logo size={36} />
          <AppText role="heading" variant="heading">
            Turnline
          </AppText>
          {protocolId === 'ncf' && <Badge text="NCF" accessibilityLabel="NCF speeds" />}
        </Row>
      </View>
      <IconButton icon="help-circle-outline" label="Guide" onPress={onOpenGuide} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  brand: { flex: 1 },
});
