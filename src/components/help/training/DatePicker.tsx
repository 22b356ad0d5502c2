import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { useCalendars } from 'expo-localization';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  FitText,
  flex,
  Row,
  ScanGroup,
  Text,
  useBox,
  useInterfaceLang,
  useSpokenChange,
  useTextStyle,
} from '@/components/ui';
import { useShell } from '@/runtime/context';
import { dayOf, DAYS_IN_WEEK, daysOfMonth, inRows, timeOn, weeksOf } from '@/services/help';
import { corner, size, space } from '@/theme';

import { Day } from './Day';

interface Props {
  label: string;
  /** As in 2027-03-15. */
  value: string | null;
  onChange(day: string): void;
}

const MONDAY = 1;
const NARROW_COLUMNS = 5;

/** 0 for Sunday. A phone counts from Sunday as 1, and a browser from Monday as 1. */
function useFirstWeekday() {
  const [{ firstWeekday }] = useCalendars();
  const { platform } = useShell().device;
  if (!firstWeekday) return MONDAY;
  return platform === 'browser' ? firstWeekday % DAYS_IN_WEEK : firstWeekday - 1;
}

function useDateNames() {
  const lang = useInterfaceLang();
  return useMemo(() => {
    // The grid is a Gregorian month, whatever calendar the language would use.
    const named = (options: Intl.DateTimeFormatOptions) => {
      const formatter = new Intl.DateTimeFormat(`${lang}-u-ca-gregory`, options);
      return (date: Date) => formatter.format(date);
    };
    return {
      month: named({ month: 'long', year: 'numeric' }),
      weekday: named({ weekday: 'short' }),
      day: named({ weekday: 'long', day: 'numeric', month: 'long' }),
    };
  }, [lang]);
}

/**
 * A wall calendar of the days from today on, scanned a week at a time. Where seven targets do not fit
 * abreast, it lists the days in shorter rows, each with its weekday.
 */
export function DatePicker({ label, value, onChange }: Props) {
  const { t } = useTranslation();
  const names = useDateNames();
  const firstWeekday = useFirstWeekday();
  const { lineHeight } = useTextStyle({ preset: 'small' });
  const [box, onLayout] = useBox();
  const now = useShell().clock.now();
  const [ahead, setAhead] = useState(value ? Math.max(0, differenceInCalendarMonths(timeOn(value), now)) : 0);
  const month = addMonths(now, ahead);
  useSpokenChange(names.month(month));

  const today = dayOf(now);
  const isOpen = (date: Date | null): date is Date => date !== null && dayOf(date) >= today;
  const inWeeks = box === null || box.width >= DAYS_IN_WEEK * size.target;
  const rows = inWeeks
    ? weeksOf(month, firstWeekday)
    : inRows(daysOfMonth(month).filter(isOpen), NARROW_COLUMNS);

  /** A row is named aloud by its first and last day. */
  function cueOf(row: (Date | null)[]) {
    const open = row.filter(isOpen).map(names.day);
    return open.filter((_, place) => place === 0 || place === open.length - 1).join(' – ');
  }

  const turn = { shape: 'icon', stays: true } as const;
  return (
    <ScanGroup cue={value ? `${label}, ${names.day(new Date(timeOn(value)))}` : label} style={styles.whole}>
      <Card taped style={styles.calendar}>
        <Row cue={names.month(month)} style={styles.header}>
          <Button
            {...turn}
            icon="previous"
            label={t('help.training.previousMonth')}
            disabled={ahead === 0}
            onSelect={() => setAhead(ahead - 1)}
          />
          <Text preset="heading" face="hand" align="center" aria-live="polite" style={flex.fill}>
            {names.month(month)}
          </Text>
          <Button
            {...turn}
            icon="next"
            label={t('help.training.nextMonth')}
            onSelect={() => setAhead(ahead + 1)}
          />
        </Row>
        {inWeeks && (
          <View aria-hidden style={styles.week}>
            {/* The second week of a month is always whole. */}
            {rows[1].map((date, column) => (
              <FitText key={column} preset="small" tone="softInk" style={[flex.fill, { height: lineHeight }]}>
                {date ? names.weekday(date) : ''}
              </FitText>
            ))}
          </View>
        )}
        <View role="radiogroup" aria-label={label} onLayout={onLayout}>
          {rows.map((row, place) => (
            <ScanGroup key={`${ahead}.${place}`} cue={cueOf(row)} style={styles.week}>
              {row.map((date, column) => (
                <View key={column} style={flex.fill}>
                  {date && (
                    <Day
                      label={names.day(date)}
                      number={date.getDate()}
                      weekday={inWeeks ? undefined : names.weekday(date)}
                      today={dayOf(date) === today}
                      checked={dayOf(date) === value}
                      disabled={dayOf(date) < today}
                      onSelect={() => onChange(dayOf(date))}
                    />
                  )}
                </View>
              ))}
            </ScanGroup>
          ))}
        </View>
      </Card>
    </ScanGroup>
  );
}

const styles = StyleSheet.create({
  whole: { borderRadius: corner.card },
  // So little at the sides that a week of whole targets fits a phone 375 points wide.
  calendar: { gap: space.xs, paddingHorizontal: space.xs / 2, paddingTop: space.md, paddingBottom: space.xs },
  header: { alignItems: 'center', marginHorizontal: space.sm, borderRadius: corner.control },
  week: { flexDirection: 'row', borderRadius: corner.control },
});
