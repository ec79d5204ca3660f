import type { Day } from '@hqms/domain/calendar';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../components';

export interface Period {
  from?: Day;
  to?: Day;
}

/** Gives nothing for a period that is open at both ends. */
export function usePeriodText(): (period: Period) => string | undefined {
  const { t } = useTranslation();
  const { day } = useFormat();
  return ({ from, to }) => {
    if (from && to) return t('audits.filters.between', { from: day(from), to: day(to) });
    if (from) return t('audits.filters.since', { from: day(from) });
    return to && t('audits.filters.until', { to: day(to) });
  };
}
