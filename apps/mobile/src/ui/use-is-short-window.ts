import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 760;

/** Whether a screen has to shrink its header and images to keep its main content in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
