import { useWindowDimensions } from 'react-native';
import { sizes } from './dimensions';

/** Follows the window, so a tablet in a narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= sizes.tabletBreakpoint;
}
