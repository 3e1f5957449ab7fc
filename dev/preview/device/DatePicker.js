import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  getISODay,
  isSameDay,
  startOfMonth,
} from 'date-fns';
import { useState } from 'react';

/** Stand-in for the inline calendar of iOS. */
export function DatePicker({ value, maximumDate, locale, isDark, onChange }) {
  const [month, setMonth] = useState(startOfMonth(value));
  const days = eachDayOfInterval({ start: month, end: endOfMonth(month) });

  return (
    <div className="date-picker" style={{ colorScheme: isDark ? 'dark' : 'light' }}>
      <strong>{month.toLocaleDateString(locale, { month: 'long', year: 'numeric' })}</strong>
      <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
        ‹
      </button>
      <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
        ›
      </button>
      {days.map((day) => (
        <button
          key={day.getDate()}
          style={{ gridColumn: getISODay(day) }}
          aria-label={day.toLocaleDateString(locale, { dateStyle: 'long' })}
          aria-pressed={isSameDay(day, value)}
          disabled={day > maximumDate}
          onClick={() => onChange(day)}
        >
          {day.getDate()}
        </button>
      ))}
    </div>
  );
}
