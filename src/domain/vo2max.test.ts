import { estimateVo2max } from './vo2max';

it.each([18, 25, 99, null])('uses the adult formula for ageYears %s', (ageYears) => {
  expect(estimateVo2max({ speedKmh: 12, ageYears })).toBe(47.6);
});

it.each([
  [8, 8, 40.8],
  [12, 14, 50.2],
  [12, 17, 46],
  [18, 17, 81.1],
])('uses the youth formula at %d km/h and age %d', (speedKmh, ageYears, expectedVo2max) => {
  expect(estimateVo2max({ speedKmh, ageYears })).toBe(expectedVo2max);
});

it.each([
  [5, 10],
  [20, 90],
])('clamps the estimate at %d km/h to %d', (speedKmh, expectedVo2max) => {
  expect(estimateVo2max({ speedKmh, ageYears: null })).toBe(expectedVo2max);
});
