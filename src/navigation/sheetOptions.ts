import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** For a route that renders `Sheet`. The native `formSheet` mishandles Android's keyboard. */
export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
  contentStyle: { backgroundColor: 'transparent' },
};
