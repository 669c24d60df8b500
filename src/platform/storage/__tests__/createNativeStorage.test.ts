import { createNativeStorage } from '../createNativeStorage';

// Under Jest, MMKV uses its own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));

it('reads a stored string', () => {
  const { records } = createNativeStorage();

  records.setString('preferences', '{"language":"de"}');

  expect(records.getString('preferences')).toBe('{"language":"de"}');
});

it('does not list a removed key', () => {
  const { records } = createNativeStorage();
  records.setString('metrics/1', '{}');
  records.setString('metrics/2', '{}');

  records.removeKey('metrics/1');

  expect(records.listKeys()).toEqual(['metrics/2']);
});

it('clears one store and keeps the other', () => {
  const { records, entries } = createNativeStorage();
  records.setString('metrics/1', '{}');
  entries.setString('months/1', '"2027-01"');

  records.clearAll();

  expect(records.listKeys()).toEqual([]);
  expect(entries.listKeys()).toEqual(['months/1']);
});
