import { screen } from '@testing-library/react-native';
import {
  buildDashboard,
  buildEntry,
  buildMetric,
} from '../../../../test/builders';
import { pressButton, selectOption } from '../../../../test/interactions';
import { renderApp } from '../../../../test/renderApp';

async function renderExport() {
  const { platform } = await renderApp({
    path: 'export',
    rows: {
      dashboards: [buildDashboard()],
      metrics: [buildMetric()],
      entries: [buildEntry()],
    },
  });
  return platform.files;
}

it('shares a backup', async () => {
  const files = await renderExport();

  await pressButton('Export backup');

  expect(await screen.findByText('Backup exported')).toBeOnTheScreen();
  expect(files.sharedFiles).toMatchObject([
    { name: 'rangeline-backup-2027-01-09.json' },
  ]);
});

it('shares a spreadsheet', async () => {
  const files = await renderExport();

  await selectOption(/^Spreadsheet/);
  await pressButton('Export spreadsheet');

  expect(await screen.findByText('Spreadsheet exported')).toBeOnTheScreen();
  expect(files.sharedFiles).toMatchObject([
    { name: 'rangeline-values-2027-01-09.csv', mimeType: 'text/csv' },
  ]);
});

it('shows an error and no success when the write fails', async () => {
  const files = await renderExport();
  files.failWrites();

  await pressButton('Export backup');

  expect(
    await screen.findByText(/The file could not be written/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Backup exported')).toBeNull();
});

it('shows no message when the share sheet is cancelled', async () => {
  const files = await renderExport();
  files.setShareOutcome('cancelled');

  await pressButton('Export backup');
  await screen.findByRole('button', { name: 'Export backup', busy: false });

  expect(
    screen.queryByRole('alert', { name: /exported|failed|did not work/ }),
  ).toBeNull();
});

it('explains that there is nothing to export on an empty device', async () => {
  await renderApp({ path: 'settings' });

  await pressButton('Export data');

  expect(await screen.findByText('Nothing to export yet')).toBeOnTheScreen();
});
