import { signInSubscriber } from './accountActions';
import { downloadExport, pickFile } from './backupActions';
import { expect, test } from './harness';

function parseRows(backupText: string) {
  return { ...JSON.parse(backupText), exportedAt: undefined };
}

test('a backup restores identical data after delete all', async ({
  openDevice,
}) => {
  const device = await openDevice({ dataSet: 'sample', path: 'settings' });
  await device.pressButton('Export data');
  const backup = await downloadExport(device, 'Export backup');

  await device.pressButton('Back');
  await device.pressButton('Delete all data');
  await device.fillField('Type DELETE to confirm', 'DELETE');
  await device.pressButton('Delete everything');

  await device.pressButton('restore a backup');
  await pickFile(device, 'Choose a backup file', backup);
  await device.pressButton('Restore');
  await device.pressButton('Go to dashboards');
  await expect(device.getButton(/^Fitness, \d on target/)).toBeVisible();

  await device.restartApp();
  await device.openLink('export');
  const secondBackup = await downloadExport(device, 'Export backup');
  expect(parseRows(secondBackup.text)).toEqual(parseRows(backup.text));
});

test('delete all leaves nothing to download at the next sign-in', async ({
  openDevice,
  backend,
}) => {
  const device = await openDevice({ dataSet: 'sample', path: 'delete-all' });
  const { email } = await signInSubscriber(device, backend);

  await device.fillField('Type DELETE to confirm', 'DELETE');
  await device.pressButton('Delete everything');
  await device.getText('All your data was deleted').waitFor();
  await signInSubscriber(device, backend, email);

  await expect(device.getButton('Create your first dashboard')).toBeVisible();
});

test('a toast without an action is not a touch target', async ({
  openDevice,
}) => {
  const device = await openDevice({ path: 'delete-all' });
  await device.fillField('Type DELETE to confirm', 'DELETE');
  await device.pressButton('Delete everything');

  await expect(device.getText('All your data was deleted')).toHaveCSS(
    'pointer-events',
    'none',
  );
});
