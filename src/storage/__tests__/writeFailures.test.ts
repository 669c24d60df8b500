import fc from 'fast-check';
import { buildEntry, METRIC_ID } from '../../../test/builders';
import {
  createTrackerFixture,
  listVisibleEntries,
  listVisibleValues,
} from '../../../test/fixtures/createTrackerFixture';

const MARCH = '2026-03-15T08:00:00.000Z';
const APRIL = '2026-04-15T08:00:00.000Z';
const MAY = '2026-05-15T08:00:00.000Z';

describe.each([0, 1, 2, 3, 4, 5])(
  'a move to another month that fails after %d writes',
  writeCount => {
    function interruptMove() {
      const movedEntry = buildEntry({
        value: 2,
        recordedAt: '2026-03-20T08:00:00.000Z',
      });
      const device = createTrackerFixture({
        entries: [movedEntry, buildEntry({ value: 1, recordedAt: MARCH })],
      });
      device.platform.storage.failAfterWrites(writeCount);
      expect(() =>
        device.tracker.updateEntry(movedEntry, { recordedAt: APRIL }),
      ).toThrow('Injected');
      device.platform.storage.stopFailing();
      return { device, movedEntry };
    }

    it('shows each value once', () => {
      expect(listVisibleValues(interruptMove().device)).toEqual([2, 1]);
    });

    it('shows each value once after a restart', () => {
      expect(listVisibleValues(interruptMove().device.restartDevice())).toEqual(
        [2, 1],
      );
    });

    it('does not undo a later edit of the moved entry', () => {
      const { device, movedEntry } = interruptMove();

      device.restartDevice().tracker.updateEntry(movedEntry, { value: 3 });

      expect(listVisibleValues(device.restartDevice())).toEqual([3, 1]);
    });
  },
);

describe('random edits with failed writes and restarts', () => {
  const stepArbitrary = fc.record({
    isMove: fc.boolean(),
    recordedAt: fc.constantFrom(MARCH, APRIL, MAY),
    writeLimit: fc.nat(8),
    isRestarted: fc.boolean(),
  });

  /** Each added entry has its step's index as its value. Returns the values whose save succeeded. */
  function runSteps(fixture, steps) {
    const savedValues = [];
    let device = fixture;
    for (const [
      value,
      { isMove, recordedAt, writeLimit, isRestarted },
    ] of steps.entries()) {
      const [newestEntry] = listVisibleEntries(device);
      fixture.platform.storage.failAfterWrites(writeLimit);
      try {
        if (isMove && newestEntry) {
          device.tracker.updateEntry(newestEntry, { recordedAt });
        } else {
          device.tracker.addEntry(METRIC_ID, {
            value,
            recordedAt,
            utcOffsetMinutes: 0,
            note: null,
          });
          savedValues.push(value);
        }
      } catch (error) {
        expect(error.message).toMatch('Injected');
      }
      fixture.platform.storage.stopFailing();
      device = isRestarted ? fixture.restartDevice() : device;
    }
    return savedValues;
  }

  it('end with every saved value stored exactly once', () => {
    const property = fc.property(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
      steps => {
        const fixture = createTrackerFixture();

        const savedValues = runSteps(fixture, steps);

        const storedValues = listVisibleValues(fixture.restartDevice());
        expect(storedValues.sort((left, right) => left - right)).toEqual(
          savedValues,
        );
      },
    );

    fc.assert(property, { seed: 20270109 });
  });
});
