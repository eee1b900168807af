import {isSameDay} from 'date-fns/isSameDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState, type ReactElement} from 'react';

import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {formatDate, translate} from 'i18n';

import {Calendar} from './Calendar';

type DayFieldProps = {dayMs: number; onChange(dayMs: number): void};

export function DayField({dayMs, onChange}: DayFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickDay(pickedDayMs: number): void {
    setIsPickerOpen(false);
    onChange(pickedDayMs);
  }

  return (
    <Card padding="rows">
      <ListRow
        icon={CalendarDays}
        title={
          isSameDay(dayMs, Date.now())
            ? translate('common.today')
            : formatDate(dayMs, {dateStyle: 'long'})
        }
        subtitle={translate('insights.addResult.day.title')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet
          title={translate('insights.addResult.day.title')}
          onClose={() => setIsPickerOpen(false)}>
          <Calendar selectedDayMs={dayMs} onPick={pickDay} />
        </Sheet>
      )}
    </Card>
  );
}
