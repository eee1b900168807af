import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState, type ReactElement} from 'react';
import {Pressable, View} from 'react-native';

import {PeriodPager} from 'components/PeriodPager';
import {Text} from 'components/Text';
import {getWeekStart} from 'features/insights';
import {formatDate, translate} from 'i18n';

/** The most rows that a month needs. A constant count keeps the sheet's height. */
const WEEK_COUNT = 6;
const DAYS_PER_WEEK = 7;

type CalendarProps = {selectedDayMs: number; onPick(dayMs: number): void};

function listWeekDays(monthStartMs: number, weekIndex: number): Date[] {
  const weekStartMs = getWeekStart(monthStartMs, weekIndex);
  return Array.from({length: DAYS_PER_WEEK}, (_day, dayIndex) =>
    addDays(weekStartMs, dayIndex),
  );
}

function DayCell({
  day,
  selectedDayMs,
  onPick,
}: CalendarProps & {day: Date}): ReactElement {
  const dayMs = day.getTime();
  const isSelected = isSameDay(day, selectedDayMs);
  const isFuture = dayMs > Date.now();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={formatDate(dayMs, {dateStyle: 'long'})}
      disabled={isFuture}
      onPress={() => onPick(dayMs)}
      className="h-11 flex-1 items-center justify-center active:opacity-60">
      <View
        className={`h-10 w-10 items-center justify-center rounded-md ${
          isSelected ? 'bg-accent' : 'bg-card'
        }`}>
        <Text
          variant={isFuture ? 'body' : 'bodyStrong'}
          tone={isFuture ? 'muted' : 'primary'}
          isCompact>
          {day.getDate()}
        </Text>
      </View>
    </Pressable>
  );
}

/** Picks today or an earlier day. */
export function Calendar(props: CalendarProps): ReactElement {
  const [monthStartMs, setMonthStartMs] = useState(() =>
    startOfMonth(props.selectedDayMs).getTime(),
  );
  const monthName = formatDate(monthStartMs, {month: 'long', year: 'numeric'});
  return (
    <>
      <PeriodPager
        title={monthName}
        previousLabel={translate('insights.addResult.day.previousMonth')}
        nextLabel={translate('insights.addResult.day.nextMonth')}
        isLastPeriod={isSameMonth(monthStartMs, Date.now())}
        onMove={offset =>
          setMonthStartMs(addMonths(monthStartMs, offset).getTime())
        }
      />
      {/* The negative margin gives each of the seven columns 44 points on the narrowest phone. */}
      <View role="radiogroup" aria-label={monthName} className="-mx-3">
        <View aria-hidden className="flex-row pb-1">
          {listWeekDays(monthStartMs, 0).map(day => (
            <Text
              key={day.getDay()}
              variant="label"
              tone="secondary"
              isCompact
              className="flex-1 text-center">
              {formatDate(day.getTime(), {weekday: 'narrow'})}
            </Text>
          ))}
        </View>
        {Array.from({length: WEEK_COUNT}, (_week, weekIndex) => (
          <View key={weekIndex} className="h-11 flex-row">
            {listWeekDays(monthStartMs, weekIndex).map(day =>
              isSameMonth(day, monthStartMs) ? (
                <DayCell key={day.getTime()} day={day} {...props} />
              ) : (
                <View key={day.getTime()} className="flex-1" />
              ),
            )}
          </View>
        ))}
      </View>
    </>
  );
}
