import { AppText } from './AppText';
import { Row } from './Row';
import type { ColorName } from '../theme';

interface Props {
  value: string;
  unit: string;
  color?: ColorName;
}

export function Measurement({ value, unit, color }: Props) {
  return (
    <Row align="baseline">
      <AppText variant="figureLarge" color={color}>
        {value}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {unit}
      </AppText>
    </Row>
  );
}
