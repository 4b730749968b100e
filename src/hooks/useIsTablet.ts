import { useWindowDimensions } from 'react-native';
import { layout } from '../theme';

/** By window width, so that rotation and split screen get the layout that fits. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= layout.tabletMinWidth;
}
