import { fireEvent, screen } from '@testing-library/react-native';
import { Line } from 'victory-native';

import { actAndSettle } from './renderApp';

/** Lays the chart out, and returns the points of the line that it then draws. */
export async function getChartPoints() {
  const chart = screen.getByRole('img', { name: /over [\d,]+ tests/ });
  const [container] = chart.findAll((node) => node.type === 'View' && node.props.onLayout);
  const layout = { x: 0, y: 0, width: 320, height: 180 };
  await actAndSettle(() => fireEvent(container, 'layout', { nativeEvent: { layout } }));
  return screen.UNSAFE_getByType(Line).props.points;
}

export async function getChartValues(): Promise<number[]> {
  return (await getChartPoints()).map(({ yValue }) => yValue);
}
