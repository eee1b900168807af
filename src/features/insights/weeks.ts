import {addWeeks} from 'date-fns/addWeeks';
import {startOfWeek} from 'date-fns/startOfWeek';

/** Includes `startMs` and excludes `endMs`. */
export type TimeRange = {startMs: number; endMs: number};

/** Monday 00:00 in the device's time zone, `weekOffset` weeks from the week of `timestampMs`. */
export function getWeekStart(timestampMs: number, weekOffset = 0): number {
  return startOfWeek(addWeeks(timestampMs, weekOffset), {
    weekStartsOn: 1,
  }).getTime();
}

/** The `weekCount` calendar weeks that end with the week of `timestampMs`. */
export function getWeekRange(timestampMs: number, weekCount = 1): TimeRange {
  return {
    startMs: getWeekStart(timestampMs, 1 - weekCount),
    endMs: getWeekStart(timestampMs, 1),
  };
}
