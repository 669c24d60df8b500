import { Platform } from 'react-native';

// react-native-web has no `Platform.constants`. From version 0.87, gifted-charts draws
// gradients with CSS instead of requiring a native gradient package.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
});
