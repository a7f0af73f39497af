import { expect, test } from 'vitest';
import { listDirectionsUrls } from './directions';

const ADDRESS = '12 A&B St #4, Austin, TX 78704';

test.each([
  ['ios', 'daddr'],
  ['android', 'q'],
  ['web', 'destination'],
])('on %s the whole address reaches the maps app', (platform, parameter) => {
  const [url] = listDirectionsUrls(ADDRESS, platform);
  expect(new URL(url).searchParams.get(parameter)).toBe(ADDRESS);
});

test('Android tries its default maps app before a browser', () => {
  const protocols = listDirectionsUrls(ADDRESS, 'android').map((url) => new URL(url).protocol);
  expect(protocols).toEqual(['geo:', 'https:']);
});
