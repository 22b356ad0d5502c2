import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { dayOf, timeOn, weeksOf } from './calendar';

afterEach(() => vi.unstubAllEnvs());

const month = fc.date({ min: new Date('2020-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });

// In Santiago, summer time begins by skipping a midnight.
test.each(['America/Santiago', 'Pacific/Kiritimati', 'Europe/Stockholm'])(
  'in %s, each day of a month stands once, under its weekday, and reads back as itself',
  (zone) => {
    vi.stubEnv('TZ', zone);
    fc.assert(
      fc.property(month, fc.nat(6), (month, firstWeekday) => {
        const cells = weeksOf(month, firstWeekday).flat();
        const numbers = cells.flatMap((date) => (date ? new Date(timeOn(dayOf(date))).getDate() : []));
        expect(numbers).toEqual(Array.from({ length: getDaysInMonth(month) }, (_, day) => day + 1));
        expect(cells.length % 7).toBe(0);
        expect(cells.every((date, at) => !date || date.getDay() === (firstWeekday + at) % 7)).toBe(true);
      }),
    );
  },
);
