import { Badge } from './Badge';
import { formatTenths } from '../domain/format';

interface Props {
  change: number;
  formatValue?: (value: number) => string;
}

export function ChangeBadge({ change, formatValue = formatTenths }: Props) {
  if (change === 0) return <Badge text="Same" accessibilityLabel="No change" />;
  const text = formatValue(Math.abs(change));
  return change > 0 ? (
    <Badge text={text} icon="arrow-up" variant="positive" accessibilityLabel={`Up ${text}`} />
  ) : (
    <Badge text={text} icon="arrow-down" accessibilityLabel={`Down ${text}`} />
  );
}
