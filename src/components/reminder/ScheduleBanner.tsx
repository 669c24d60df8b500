import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useScheduleStatus } from '../../reminders/hooks';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../ui';

interface ScheduleBannerProps {
  /** The reminders on the screen. The system's limit is mentioned only if it affects one. */
  reminderIds: string[];
}

/** Says why reminders will not arrive, and what to do about it. */
export function ScheduleBanner({
  reminderIds,
}: ScheduleBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { reminderScheduler, platform } = useServices();
  const problem = useScheduleStatus(status => status.problem);
  const isOverLimit = useScheduleStatus(({ overLimitIds }) =>
    reminderIds.some(id => overLimitIds.includes(id)),
  );

  // iOS lists notifications in the settings only after a prompt, which a restored phone has not shown.
  async function openSettings(): Promise<void> {
    await reminderScheduler.requestPermission();
    if (reminderScheduler.store.getState().problem === 'permissionDenied') {
      await platform.links.openAppSettings();
    }
  }

  if (problem === 'permissionDenied') {
    return (
      <Banner
        tone="warning"
        icon="bell-slash"
        message={t('reminders.banner.permissionDenied')}
        action={{
          label: t('reminders.banner.openSettings'),
          onPress: openSettings,
        }}
      />
    );
  }
  if (problem === 'schedulingFailed') {
    return (
      <Banner
        tone="danger"
        message={t('reminders.banner.schedulingFailed')}
        action={{
          label: t('common.tryAgain'),
          onPress: reminderScheduler.reconcileSchedule,
        }}
      />
    );
  }
  return isOverLimit ? (
    <Banner tone="warning" message={t('reminders.banner.overLimit')} />
  ) : null;
}
