import { act, screen } from '@testing-library/react-native';
import { buildEntry, NOW } from '../../../../test/builders';
import { createTestPlatform } from '../../../../test/createTestPlatform';
import {
  listVisibleEntries,
  listVisibleValues,
} from '../../../../test/fixtures/createTrackerFixture';
import { pickDateTime } from '../../../../test/fakeViews';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderMetric } from '../../../../test/fixtures/renderMetric';

// The list of values mounts further rows on a timer, which would run outside `act`.
jest.useFakeTimers();

async function typeNewValue(text, options = {}) {
  const app = await renderMetric(options);
  await pressButton('Add value');
  await fillField('Value', text);
  return app;
}

async function openEntry(entry) {
  const app = await renderMetric({ entries: [entry] });
  await pressButton(/^Today, /);
  return app;
}

describe('adding', () => {
  it('saves the value with the current time and closes', async () => {
    const { services } = await typeNewValue('74.2');

    await pressButton('Save');

    expect(listVisibleEntries(services)).toMatchObject([
      { value: 74.2, recordedAt: NOW, note: null },
    ]);
    expect(screen.queryByLabelText('Value')).toBeNull();
  });

  it('saves 3.5 with the sign toggle as −3.5', async () => {
    const { services } = await typeNewValue('3.5');

    await pressButton('Change the sign of Value');
    await pressButton('Save');

    expect(listVisibleValues(services)).toEqual([-3.5]);
  });

  it('shows an error for 6:45 and saves nothing', async () => {
    const { services } = await typeNewValue('6:45');

    await pressButton('Save');

    expect(screen.getByText(/That is not a number/)).toBeOnTheScreen();
    expect(listVisibleValues(services)).toEqual([]);
  });

  it('stores March 20, 18:00 as 17:00Z when it is entered in April in Berlin', async () => {
    const { services } = await typeNewValue('74', {
      platform: createTestPlatform({
        now: '2026-04-10T10:00:00Z',
        locale: { timeZone: 'Europe/Berlin', uses24HourClock: true },
      }),
    });

    await pressButton(/^Date and time/);
    pickDateTime({ date: '2026-03-20', time: '18:00' });
    await pressButton('Save');

    expect(listVisibleEntries(services)[0].recordedAt).toBe(
      '2026-03-20T17:00:00.000Z',
    );
    expect(screen.getByText('Mar 20, 18:00')).toBeOnTheScreen();
  });

  it('rejects a time more than one day ahead', async () => {
    await typeNewValue('74');

    await pressButton(/^Date and time/);
    pickDateTime({ date: '2027-01-10', time: '09:42' });
    await pressButton('Save');

    expect(screen.getByText(/at most one day ahead/)).toBeOnTheScreen();
  });

  it('previews the new total for a recent amount', async () => {
    await renderMetric({
      metric: { aggregation: 'sum', unit: 'ml', decimals: 0 },
      entries: [buildEntry({ value: 250 }), buildEntry({ value: 500 })],
    });

    await pressButton('Add value');
    await pressButton('Use 250 ml');

    expect(screen.getByText('Today 750 → 1,000 ml')).toBeOnTheScreen();
  });

  it('offers a recent 4.5 unrounded for a metric without decimals', async () => {
    await renderMetric({
      metric: { aggregation: 'sum', unit: '€', decimals: 0 },
      entries: [buildEntry({ value: 4.5 })],
    });

    await pressButton('Add value');

    expect(screen.getByRole('button', { name: 'Use 4.5 €' })).toHaveTextContent(
      '4.5',
    );
  });

  it('keeps the form when the write fails', async () => {
    const { platform } = await typeNewValue('74.2');
    platform.storage.failAfterWrites(0);

    await pressButton('Save');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('74.2');
  });

  it('asks before it discards a typed value', async () => {
    await typeNewValue('74.2');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('74.2');
  });
});

describe('editing', () => {
  it('changes neither value nor time when only the note is edited', async () => {
    const stored = {
      value: 61.9000015,
      recordedAt: '2027-01-09T07:30:12.345Z',
      utcOffsetMinutes: 60,
    };
    const { services } = await openEntry(buildEntry(stored));

    await fillField('Note', 'After the run');
    await pressButton('Save');

    expect(listVisibleEntries(services)).toMatchObject([
      { ...stored, note: 'After the run' },
    ]);
  });

  it('leaves an imported value to its importer when Save changes nothing', async () => {
    const entry = buildEntry({ origin: 'health', externalId: '2027-01-09' });
    const { services } = await openEntry(entry);

    await pressButton('Save');

    expect(listVisibleEntries(services)).toMatchObject([
      { isUserEdited: false },
    ]);
  });

  it("keeps another device's new note when only the value is edited", async () => {
    const entry = buildEntry({ note: null });
    const { services } = await openEntry(entry);
    act(() =>
      services.tracker.storeRows({ entries: [{ ...entry, note: 'Fasted' }] }),
    );

    await fillField('Value', '73');
    await pressButton('Save');

    expect(listVisibleEntries(services)).toMatchObject([
      { value: 73, note: 'Fasted' },
    ]);
  });

  it('deletes the value', async () => {
    const { services } = await openEntry(buildEntry());

    await pressButton('Delete value');

    expect(listVisibleValues(services)).toEqual([]);
  });

  it('restores a deleted value with Undo', async () => {
    const { services } = await openEntry(buildEntry({ value: 74.2 }));
    await pressButton('Delete value');

    await pressButton('Undo');

    expect(listVisibleValues(services)).toEqual([74.2]);
  });

  it('says so when another device deletes the open value', async () => {
    const entry = buildEntry();
    const { services } = await openEntry(entry);

    act(() =>
      services.tracker.storeRows({ entries: [{ ...entry, deletedAt: NOW }] }),
    );

    expect(screen.getByText('Value removed')).toBeOnTheScreen();
  });
});
