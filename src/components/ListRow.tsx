import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { type ColorName, spacing } from '../theme';

export interface ListRowProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  titleColor?: ColorName;
  description?: string;
  value?: string;
  /** A control beside the title, which moves below it when both do not fit. */
  children?: ReactNode;
  /** Stays at the end of the row. */
  accessory?: ReactNode;
}

export function ListRow(props: ListRowProps) {
  const { icon, iconColor, title, titleColor, description, value, children, accessory } = props;
  return (
    <View style={[styles.row, description !== undefined && styles.twoLineRow]}>
      <Icon name={icon} color={iconColor} size={22} />
      <View style={styles.content}>
        <Row justify="space-between">
          <AppText variant={description ? 'bodyStrong' : 'body'} color={titleColor}>
            {title}
          </AppText>
          {value && (
            <AppText variant="caption" color="textMuted">
              {value}
            </AppText>
          )}
          {children && <View style={styles.control}>{children}</View>}
        </Row>
        {description && (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingVertical: spacing.xs,
  },
  twoLineRow: { paddingVertical: spacing.sm },
  content: { flex: 1 },
  control: { flexGrow: 1 },
});
