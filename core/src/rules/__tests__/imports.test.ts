import { buildEntry, METRIC_ID, NOW, TODAY } from '../../../../test/builders';
import {
  createImportedEntryId,
  getImportStartDate,
  mergeImportedEntry,
} from '../imports';

it('derives the entry id from the metric, the source and the external id', () => {
  expect(createImportedEntryId(METRIC_ID, 'steps', '2027-01-09')).toBe(
    '169c3383-a905-59a0-b7a7-5ba3615221d7',
  );
});

describe('getImportStartDate', () => {
  it.each([
    ['last', '2027-01-05', '2026-01-09'],
    ['sum', '2027-01-05', '2027-01-06'],
    ['sum', '2020-01-01', '2026-01-09'],
  ])(
    'starts a "%s" metric with a value on %s at %s',
    (aggregation, date, expected) => {
      expect(getImportStartDate(aggregation, [{ date, value: 1 }], TODAY)).toBe(
        expected,
      );
    },
  );

  it('starts an empty metric one year ago', () => {
    expect(getImportStartDate('sum', [], TODAY)).toBe('2026-01-09');
  });
});

describe('mergeImportedEntry', () => {
  const now = new Date(NOW);
  const importedEntry = buildEntry({ value: 9000, origin: 'health' });

  it('inserts an unknown entry', () => {
    expect(mergeImportedEntry(undefined, importedEntry, now)).toBe(
      importedEntry,
    );
  });

  it('writes nothing for an identical repeat', () => {
    expect(
      mergeImportedEntry({ ...importedEntry }, importedEntry, now),
    ).toBeNull();
  });

  it('updates only the value of a changed entry', () => {
    const storedEntry = { ...importedEntry, value: 3000, utcOffsetMinutes: 60 };

    expect(mergeImportedEntry(storedEntry, importedEntry, now)).toEqual({
      ...storedEntry,
      value: 9000,
      updatedAt: NOW,
    });
  });

  it('skips an entry that the user edited', () => {
    const storedEntry = { ...importedEntry, value: 3000, isUserEdited: true };

    expect(mergeImportedEntry(storedEntry, importedEntry, now)).toBeNull();
  });
});
