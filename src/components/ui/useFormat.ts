import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useInterfaceLang } from './Directional';

/** Numbers and dates as the interface language writes them. Times are UTC milliseconds. */
export function useFormat() {
  const { t } = useTranslation();
  const lang = useInterfaceLang();
  return useMemo(() => {
    const dated = (options: Intl.DateTimeFormatOptions) => (time: number) => new Date(time).toLocaleString(lang, options);
    const clockTime = { hour: 'numeric', minute: '2-digit' } as const;
    return {
      number: (value: number) => value.toLocaleString(lang),
      percent: (share: number) => share.toLocaleString(lang, { style: 'percent' }),
      seconds: (ms: number) =>
        t('common.seconds', { value: (ms / 1000).toLocaleString(lang, { minimumFractionDigits: 1, maximumFractionDigits: 2 }) }),
      date: dated({ day: 'numeric', month: 'long', year: 'numeric' }),
      time: dated(clockTime),
      dateTime: dated({ day: 'numeric', month: 'short', ...clockTime }),
    };
  }, [lang, t]);
}
