import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {isSameYear} from 'date-fns/isSameYear';

import {getLanguageTag, translate} from './translate';

export type Units = 'metric' | 'imperial';

const KILOMETERS_PER_MILE = 1.609344;

// Creating an Intl formatter costs far more than using one, most of all on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatDate(
  timestampMs: number,
  options: Intl.DateTimeFormatOptions,
): string {
  // A formatter keeps the time zone in which it was created.
  const cacheKey = JSON.stringify([
    getLanguageTag(),
    new Date().getTimezoneOffset(),
    options,
  ]);
  const format =
    dateFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(getLanguageTag(), options);
  dateFormats.set(cacheKey, format);
  return format.format(timestampMs);
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const cacheKey = `${getLanguageTag()} ${maximumFractionDigits}`;
  const format =
    numberFormats.get(cacheKey) ??
    new Intl.NumberFormat(getLanguageTag(), {maximumFractionDigits});
  numberFormats.set(cacheKey, format);
  return format.format(value);
}

/** `ratio` is from 0 to 1. */
export function formatPercent(ratio: number): string {
  return translate('common.percent', {value: formatNumber(ratio * 100)});
}

export function formatTime(timestampMs: number): string {
  return formatDate(timestampMs, {hour: 'numeric', minute: '2-digit'});
}

/** "Today", a weekday within the last week, otherwise the date. */
export function formatDay(timestampMs: number, nowMs = Date.now()): string {
  const dayCount = differenceInCalendarDays(nowMs, timestampMs);
  if (dayCount === 0) {
    return translate('common.today');
  }
  if (dayCount > 0 && dayCount < 7) {
    return formatDate(timestampMs, {weekday: 'short'});
  }
  const year = isSameYear(nowMs, timestampMs) ? undefined : 'numeric';
  return formatDate(timestampMs, {day: 'numeric', month: 'short', year});
}

/** "1 h 24 min" */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / 60_000));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours > 0
    ? translate('common.hoursAndMinutes', {hours, minutes})
    : translate('common.minutes', {minutes});
}

/** "48:12" or "1:05:09" */
export function formatClock(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

function convertKilometers(kilometers: number, units: Units): number {
  return units === 'metric' ? kilometers : kilometers / KILOMETERS_PER_MILE;
}

export function formatSpeed(speedKmh: number, units: Units): string {
  const value = formatNumber(convertKilometers(speedKmh, units));
  return translate(`common.speed.${units}`, {value});
}

export function formatDistance(meters: number, units: Units): string {
  const value = formatNumber(convertKilometers(meters / 1000, units), 1);
  return translate(`common.distance.${units}`, {value});
}

/** Joins the parts that are present: "Padel · Tue". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
