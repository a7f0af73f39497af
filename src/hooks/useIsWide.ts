import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH = 740;
// A phone on its side is wide enough, but too low for a rail of five tabs.
const MIN_WIDE_HEIGHT = 500;

/** True on tablets and desktops, which get a side rail and a list beside its detail. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT;
}
