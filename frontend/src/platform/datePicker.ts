import type { CalendarDate } from '@aboio/domain/calendar';

/** The picker is open while it is mounted. It ends by calling `onSelect` or `onClose`. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  onSelect: (date: CalendarDate) => void;
  onClose: () => void;
}
