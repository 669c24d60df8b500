import type { Reminder } from '@rangeline/core';
import type { TFunction } from 'i18next';
import { buildReminder } from '../../test/builders';
import type { Device } from '../../test/e2e/harness';
import { SAMPLE_IDS } from '../sampleData';
import { test } from './harness';

const path = `metrics/${SAMPLE_IDS.weight}`;
const WEEKLY: Partial<Reminder> = {
  rule: 'weekly',
  weekdays: [1, 3, 6],
  time: '07:30',
};

async function showReminders(
  device: Device,
  t: TFunction,
  reminderFields: Partial<Reminder>[],
): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(
    ({ services }, reminders) => {
      services.reminders.saveReminders(reminders);
      return services.reminderScheduler.requestPermission();
    },
    reminderFields.map(fields =>
      buildReminder({ metricId: SAMPLE_IDS.weight, ...fields }),
    ),
  );
  await device.page
    .getByRole('heading', { name: t('reminders.title') })
    .evaluate(heading => heading.parentElement?.scrollIntoView());
}

test('new reminder', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path });
  await showReminders(device, t, []);
  await saveScreenshot(device, 'list-empty');

  await device.pressButton(t('reminders.add'));
  for (const rule of ['once', 'daily', 'weekly'] as const) {
    await device.selectOption(t(`reminders.editor.rules.${rule}`));
    await saveScreenshot(device, `editor-${rule}`);
  }

  await device.page.getByRole('checkbox', { checked: true }).click();
  await device.pressButton(t('common.save'));
  await saveScreenshot(device, 'editor-no-weekday');

  await device.selectOption(t('reminders.editor.rules.monthly'));
  await device.selectOption('31');
  await saveScreenshot(device, 'editor-monthly');
});

test('existing reminders', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path });
  await showReminders(device, t, [
    WEEKLY,
    { rule: 'monthly', dayOfMonth: 31, time: '12:00' },
    { rule: 'once', date: '2027-01-05', time: '18:00' },
    { rule: 'daily', time: '22:45', enabled: false },
  ]);
  await saveScreenshot(device, 'list');

  await device.getText(t('reminders.status.expired')).click();
  await device.pressButton(t('common.save'));
  await saveScreenshot(device, 'editor-expired');

  await device.pressButton(t('reminders.editor.delete'));
  await saveScreenshot(device, 'editor-delete');
});

test('permission denied', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path });
  const handle = await device.getHandle();
  await handle.evaluate(({ fakes }) =>
    fakes.notifications.setPermission('denied'),
  );
  await showReminders(device, t, [{ rule: 'daily', time: '10:00' }]);
  await saveScreenshot(device, 'list-denied');

  await device.getText(t('reminders.schedule.daily')).click();
  await saveScreenshot(device, 'editor-denied');

  await device.toggleSwitch(t('reminders.editor.enabled'));
  await saveScreenshot(device, 'editor-disabled');
});

test('scheduling problems', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path });
  await showReminders(device, t, [
    WEEKLY,
    ...Array(50).fill({ metricId: SAMPLE_IDS.water }),
  ]);
  await saveScreenshot(device, 'list-over-limit');

  const handle = await device.getHandle();
  await handle.evaluate(({ fakes, services }) => {
    fakes.notifications.scheduleTriggers = () =>
      Promise.reject(new Error('Injected scheduling failure'));
    return services.reminderScheduler.reconcileSchedule();
  });
  await saveScreenshot(device, 'list-failed');
});
