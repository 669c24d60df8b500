import {
  createEntryTime,
  getLocalDateTime,
  getWeekday,
  type Reminder,
} from '@rangeline/core';
import type {
  NotificationContent,
  RepeatInterval,
  Trigger,
} from '../platform/notifications/Notifications';
import {
  listOccurrences,
  type Occurrence,
  type ZonedTime,
} from './occurrences';
import { WEEKDAY_COUNT } from './weekdays';

/** An enabled reminder of a visible metric, with the notification that it shows. */
export interface ActiveReminder extends Reminder {
  content: NotificationContent;
}

function buildOneShotTrigger(
  { id, content }: ActiveReminder,
  { date, instant }: Occurrence,
): Trigger {
  return {
    ...content,
    id: `${id}/${date}`,
    dueAt: instant.toISOString(),
    repeatInterval: null,
  };
}

/** Its id stays the same from one occurrence to the next, so that rescheduling replaces it. */
function buildRepeatingTrigger(
  { id, content }: ActiveReminder,
  { date, instant }: Occurrence,
  repeatInterval: RepeatInterval,
): Trigger {
  return {
    ...content,
    id: repeatInterval === 'daily' ? id : `${id}/${getWeekday(date)}`,
    dueAt: instant.toISOString(),
    repeatInterval,
  };
}

function listRepeatingTriggers(
  reminder: ActiveReminder,
  repeatInterval: RepeatInterval,
  zonedTime: ZonedTime,
): Trigger[] {
  const [first, second] = listOccurrences(reminder, zonedTime, 2);
  const { time } = getLocalDateTime(
    createEntryTime(first.instant, zonedTime.timeZone),
  );
  if (time === reminder.time) {
    return [buildRepeatingTrigger(reminder, first, repeatInterval)];
  }
  // Daylight saving skips `reminder.time` on the first date. A trigger that started
  // there would repeat at the shifted time.
  return [
    buildOneShotTrigger(reminder, first),
    buildRepeatingTrigger(reminder, second, repeatInterval),
  ];
}

function listWeeklyTriggers(
  reminder: ActiveReminder,
  zonedTime: ZonedTime,
): Trigger[] {
  const weekdays = [...new Set(reminder.weekdays)];
  if (weekdays.length === WEEKDAY_COUNT) {
    return listRepeatingTriggers(reminder, 'daily', zonedTime);
  }
  return weekdays.flatMap(weekday =>
    listRepeatingTriggers(
      { ...reminder, weekdays: [weekday] },
      'weekly',
      zonedTime,
    ),
  );
}

/** Triggers cannot repeat monthly, so that rule gets one for each of `monthCount` months. */
export function listReminderTriggers(
  reminder: ActiveReminder,
  zonedTime: ZonedTime,
  monthCount: number,
): Trigger[] {
  switch (reminder.rule) {
    case 'daily':
      return listRepeatingTriggers(reminder, 'daily', zonedTime);
    case 'weekly':
      return listWeeklyTriggers(reminder, zonedTime);
    case 'once':
    case 'monthly':
      return listOccurrences(reminder, zonedTime, monthCount).map(occurrence =>
        buildOneShotTrigger(reminder, occurrence),
      );
  }
}
