import { signInSubscriber } from '../../test/e2e/accountActions';
import { downloadExport, pickFile } from '../../test/e2e/backupActions';
import type { Device } from '../../test/e2e/harness';
import { test } from './harness';

/** Lets a few appends of each export succeed; the next one fails or never finishes. */
async function injectWriteFault(
  device: Device,
  fault: 'fail' | 'stall',
): Promise<void> {
  const handle = await device.getHandle();
  await handle.evaluate(({ services }, injectedFault) => {
    let appendCount = 0;
    services.platform.files.createTemporaryFile = async () => ({
      openShareSheet: async () => 'cancelled',
      appendText: () =>
        new Promise((resolve, reject) => {
          appendCount += 1;
          if (appendCount < 8) {
            resolve();
          } else if (injectedFault === 'fail') {
            reject(new Error('Injected write failure'));
          }
        }),
    });
  }, fault);
}

test('export', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: 'export' });
  await saveScreenshot(device, 'export');

  await injectWriteFault(device, 'fail');
  await device.pressButton(t('backup.export.backup.action'));
  await device
    .getText(new RegExp(t('backup.errors.writeFailed.title')))
    .waitFor();
  await device.selectOption(new RegExp(t('backup.export.csv.subtitle')));
  await saveScreenshot(device, 'export-failed');

  await injectWriteFault(device, 'stall');
  await device.pressButton(t('backup.export.csv.action'));
  await saveScreenshot(device, 'export-progress');
});

test('delete all and restore', async ({ openDevice, saveScreenshot, t }) => {
  const device = await openDevice({ path: 'delete-all' });
  await saveScreenshot(device, 'delete');
  await device.pressButton(t('deletion.exportFirst'));
  const backup = await downloadExport(device, t('backup.export.backup.action'));
  await saveScreenshot(device, 'export-done');

  await device.pressButton(t('common.back'));
  await device.fillField(/DELETE/, 'DELETE');
  await device.pressButton(t('deletion.action'));
  await device.getText(t('deletion.success')).waitFor();
  await saveScreenshot(device, 'delete-done');

  await device.restartApp();
  await device.pressButton(t('dashboards.welcome.restore'));
  await saveScreenshot(device, 'restore');
  await pickFile(device, t('backup.restore.chooseFile'), backup);
  await device.getButton(t('backup.restore.action')).waitFor();
  await saveScreenshot(device, 'restore-preview');
  await device.pressButton(t('backup.restore.action'));
  await device.getText(t('backup.restore.changed.title')).waitFor();
  await saveScreenshot(device, 'restore-done');

  await device.pressButton(t('backup.restore.openDashboards'));
  await device.pressButton(t('settings.title'));
  await device.pressButton(t('backup.restore.title'));
  await pickFile(device, t('backup.restore.chooseFile'), backup);
  await device.pressButton(t('backup.restore.action'));
  await device.getText(t('backup.restore.unchanged.title')).waitFor();
  await saveScreenshot(device, 'restore-unchanged');
});

test('empty device and refused files', async ({
  openDevice,
  saveScreenshot,
  t,
}) => {
  const device = await openDevice({ path: 'export', dataSet: 'empty' });
  await saveScreenshot(device, 'export-empty');

  await device.openLink('restore');
  let label: string = t('backup.restore.chooseFile');
  for (const [code, text] of [
    ['notBackup', 'Dashboard,Metric'],
    ['truncated', '{"format": "rangeline-backup"'],
    ['newerVersion', '{"format": "rangeline-backup", "version": 2}'],
    ['invalidField', '{"format": "rangeline-backup", "version": 1}'],
  ] as const) {
    await pickFile(device, label, { name: 'backup.json', text });
    await device.getText(t(`backup.errors.${code}.title`)).waitFor();
    await saveScreenshot(device, `refused-${code}`);
    label = t('backup.restore.chooseOtherFile');
  }
});

test('restore as a subscriber', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ path: 'export' });
  const backup = await downloadExport(device, t('backup.export.backup.action'));
  await signInSubscriber(device, backend);
  await device.openLink('restore');
  await pickFile(device, t('backup.restore.chooseFile'), backup);
  await device
    .getText(t('backup.export.backup.success'))
    .waitFor({ state: 'hidden' });

  await device.setOnline(false);
  await device.pressButton(t('backup.restore.action'));
  await saveScreenshot(device, 'restore-offline');

  await device.page.route('**/sync/pull*', () => {});
  await device.setOnline(true);
  await device.pressButton(t('backup.restore.action'));
  await saveScreenshot(device, 'restore-progress');
  await device.pressButton(t('common.back'));
  await saveScreenshot(device, 'restore-stop');
});

test('delete as a subscriber', async ({
  openDevice,
  saveScreenshot,
  backend,
  t,
}) => {
  const device = await openDevice({ path: 'delete-all' });
  await signInSubscriber(device, backend);
  await saveScreenshot(device, 'delete-subscriber');
  await device.pressButton(t('deletion.action'));
  await saveScreenshot(device, 'delete-unconfirmed');

  await device.toggleSwitch(t('deletion.account'));
  await device.fillField(/DELETE/, 'DELETE');
  await saveScreenshot(device, 'delete-account');

  await device.setOnline(false);
  await device.pressButton(t('deletion.accountAction'));
  await saveScreenshot(device, 'delete-offline');

  const handle = await device.getHandle();
  await handle.evaluate(({ services }) => services.signIn.signOut());
  await device.restartApp();
  await device.openLink('delete-all');
  await saveScreenshot(device, 'delete-signed-out');
});
