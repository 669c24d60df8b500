import { useEffect, useState, type ReactElement } from 'react';
import { DevSettings, Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { LIGHT_THEME } from '../../src/theme';
import { Button } from '../../src/components/ui';
import type { DevDevice } from '../panel/DevDevice';
import { DevPanel } from '../panel/DevPanel';

/** Opens from React Native's dev menu. */
export function DevPanelModal({ device }: { device: DevDevice }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(
    () => DevSettings.addMenuItem('Dev panel', () => setIsOpen(true)),
    [],
  );
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      onRequestClose={() => setIsOpen(false)}
    >
      <SafeAreaProvider>
        <SafeAreaView style={styles.page}>
          <DevPanel device={device}>
            <Button
              isCompact
              label="Back to the app"
              onPress={() => setIsOpen(false)}
            />
          </DevPanel>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: LIGHT_THEME.colors.background },
});
