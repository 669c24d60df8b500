import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../src/components/ui';
import { ServicesContext } from '../../src/services/ServicesContext';
import { spacing } from '../../src/theme';
import type { DevDevice } from './DevDevice';
import { AccountSection } from './sections/AccountSection';
import { ConnectionsSection } from './sections/ConnectionsSection';
import { DataSection } from './sections/DataSection';
import { HealthSection } from './sections/HealthSection';
import { RemindersSection } from './sections/RemindersSection';

interface DevPanelProps {
  device: DevDevice;
  /** The entry point's own controls. */
  children: ReactNode;
}

/** Controls for the stand-ins, shared by the preview and the phone's dev entry point. */
export function DevPanel({ device, children }: DevPanelProps): ReactElement {
  return (
    <ServicesContext value={device.services}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          Dev panel
        </Text>
        {children}
        <DataSection device={device} />
        <AccountSection device={device} />
        <ConnectionsSection device={device} />
        <HealthSection device={device} />
        {device.fakes.notifications && (
          <RemindersSection notifications={device.fakes.notifications} />
        )}
      </ScrollView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
