import { formatInteger, formatTenths } from '../../domain/format';
import type { TrendMetric } from '../../domain/trend';

interface MetricText {
  name: string;
  caption: string;
  unit: string;
  formatValue: (value: number) => string;
}

export const TREND_METRICS: Record<TrendMetric, MetricText> = {
  vo2max: {
    name: 'VO₂max',
    caption: 'Estimated ml/kg/min. Higher is fitter.',
    unit: 'ml/kg/min',
    formatValue: formatTenths,
  },
  distanceM: {
    name: 'Distance',
    caption: 'Metres run. Every shuttle counts.',
    unit: 'm',
    formatValue: formatInteger,
  },
};
