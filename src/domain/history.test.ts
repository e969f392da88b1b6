import { findPersonalBests, sortNewestFirst } from './history';
import { buildResult } from '../../test/support/builders';

it('keeps a separate personal best for each protocol', () => {
  const linear = buildResult({ level: 12 });
  const ncf = buildResult({ level: 5, protocolId: 'ncf' });
  expect(findPersonalBests([linear, ncf])).toEqual({ linear, ncf });
});

it('gives a tied personal best to the earlier result', () => {
  const earlier = buildResult({ startedAt: '2026-11-01T12:00:00.000Z' });
  const later = buildResult({ startedAt: '2026-12-01T12:00:00.000Z' });
  expect(findPersonalBests(sortNewestFirst([earlier, later])).linear).toBe(earlier);
});
