import { createTestPlatform } from '../../../test/createTestPlatform';
import { createCalendar } from '../calendar';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startCalendar() {
  const platform = createTestPlatform({ now: '2027-01-09T23:59:50.000Z' });
  const calendar = createCalendar(platform);
  calendar.start();
  return { platform, calendar };
}

it('moves to the next date at midnight', () => {
  const { platform, calendar } = startCalendar();

  platform.clock.advanceTime(10_000);
  jest.advanceTimersByTime(10_000);

  expect(calendar.store.getState().currentDate).toBe('2027-01-10');
});

it('follows a new time zone on return to the foreground', () => {
  const { platform, calendar } = startCalendar();

  platform.locale.updateSettings({ timeZone: 'Asia/Tokyo' });
  platform.lifecycle.enterForeground();

  expect(calendar.store.getState().currentDate).toBe('2027-01-10');
});
