import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { migrateStorage } from '../migrations';

function createStorageAtVersion(version) {
  const storage = createFakeStorage();
  storage.records.setString('formatVersion', String(version));
  return storage;
}

it('marks empty storage with the current version', () => {
  const storage = createFakeStorage();

  migrateStorage(storage);

  expect(storage.records.getString('formatVersion')).toBe('1');
});

it('runs only the migrations after the stored version', () => {
  const targetVersions = [];
  const migrations = [2, 3, 4].map(
    version => () => targetVersions.push(version),
  );

  migrateStorage(createStorageAtVersion(2), migrations);

  expect(targetVersions).toEqual([3, 4]);
});

it('does not repeat a finished migration', () => {
  const storage = createStorageAtVersion(1);
  const migration = jest.fn();

  migrateStorage(storage, [migration]);
  migrateStorage(storage, [migration]);

  expect(migration).toHaveBeenCalledTimes(1);
});

it('refuses storage from a newer version', () => {
  expect(() => migrateStorage(createStorageAtVersion(9))).toThrow(
    'Stored formatVersion (9) is newer',
  );
});
