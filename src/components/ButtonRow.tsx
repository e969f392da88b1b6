import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends Omit<ListRowProps, 'children'> {
  onPress: () => void;
  disabled?: boolean;
}

export function ButtonRow({ onPress, disabled, ...rowProps }: Props) {
  const label = [rowProps.title, rowProps.value, rowProps.description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} disabled={disabled}>
      <ListRow accessory={<Icon name="chevron-forward" size={18} />} {...rowProps} />
    </Touchable>
  );
}
