import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShell } from '@/runtime/context';

import { useInterfaceLang } from './Directional';

/** Numbers and dates as the interface language writes them. Times are UTC milliseconds. */
export function useFormat() {
  const { t } = useTranslation();
  const lang = useInterfaceLang();
  const { device } = useShell();
  return useMemo(() => {
    // The device's region decides between, say, 22:30 and 10:30 PM.
    const locale = device.locales().find((tag) => new RegExp(`^${lang}-[A-Z]{2}$`).test(tag)) ?? lang;
    const dated = (options: Intl.DateTimeFormatOptions) => (time: number) =>
      new Date(time).toLocaleString(locale, options);
    const clockTime = { hour: 'numeric', minute: '2-digit' } as const;
    return {
      number: (value: number) => value.toLocaleString(locale),
      percent: (share: number) => share.toLocaleString(locale, { style: 'percent' }),
      seconds: (ms: number) =>
        t('common.seconds', {
          value: (ms / 1000).toLocaleString(locale, { minimumFractionDigits: 1, maximumFractionDigits: 2 }),
        }),
      date: dated({ day: 'numeric', month: 'long', year: 'numeric' }),
      time: dated(clockTime),
      dateTime: dated({ day: 'numeric', month: 'short', ...clockTime }),
    };
  }, [device, lang, t]);
}
