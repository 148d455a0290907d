import { formatDistance } from '../../../utils/distanceFormat.js';

test.each([
  [347, '350 m'],
  [996, '1.0 km'],
  [1234, '1.2 km'],
  [325_400, '325 km'],
])('formats %i meters as %s', (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});
