import { useState, type ReactElement } from 'react';
import { useServices } from '../../../src/services/ServicesContext';
import type { FakeNotifications } from '../../fakes/createFakeNotifications';
import { PanelButton, PanelSection, PanelSwitch } from '../controls';

export function RemindersSection({
  notifications,
}: {
  notifications: FakeNotifications;
}): ReactElement {
  const { reminderScheduler } = useServices();
  const [isDenied, setIsDenied] = useState(notifications.isPermissionDenied);

  // Reconciles as on a return from the system settings.
  function changePermission(isNowDenied: boolean): void {
    notifications.setPermission(isNowDenied ? 'denied' : 'granted');
    setIsDenied(isNowDenied);
    reminderScheduler.reconcileSchedule();
  }

  function deliverAndPress(urlField: 'url' | 'actionUrl'): void {
    notifications.pressNotification(
      notifications.deliverNextTrigger()[urlField],
    );
  }

  return (
    <PanelSection title="Reminders">
      <PanelSwitch
        label="Deny notifications"
        isOn={isDenied}
        onChange={changePermission}
      />
      <PanelButton
        label="Fire next reminder"
        onPress={() => deliverAndPress('url')}
      />
      <PanelButton
        label="Fire with its action"
        onPress={() => deliverAndPress('actionUrl')}
      />
    </PanelSection>
  );
}
