import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Whether a row has to drop or shrink its secondary parts to fit the window's width. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
