import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Icon, Text } from '../../../src/components/ui';
import type { Preferences } from '../../../src/store/preferences';
import { radii, ThemeProvider, useTheme } from '../../../src/theme';

function Bars(): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.statusBar, { height: insets.top }]}>
        <Text variant="label" weight="semiBold" style={styles.time}>
          9:41
        </Text>
        <Icon name="signal" size={12} />
        <Icon name="wifi" size={12} />
        <Icon name="battery-full" size={17} />
      </View>
      <View style={[styles.homeBar, { height: insets.bottom }]}>
        <View
          style={[styles.homeIndicator, { backgroundColor: colors.text }]}
        />
      </View>
    </>
  );
}

/** A decorative status bar and home indicator, which show what the insets keep clear. */
export function SystemBars({
  preferences,
}: {
  preferences: Preferences;
}): ReactElement {
  const { appearance } = useStore(preferences.store);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <SafeAreaProvider style={styles.bars}>
        <ThemeProvider appearance={appearance}>
          <Bars />
        </ThemeProvider>
      </SafeAreaProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  bars: { justifyContent: 'space-between' },
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 34,
  },
  time: { flex: 1 },
  homeBar: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  homeIndicator: {
    width: 136,
    height: 5,
    marginBottom: 8,
    borderRadius: radii.capsule,
  },
});
