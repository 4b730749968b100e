import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { toLocalDate, type PlainDate } from '../../../../domain';
import { useMember } from '../../../hooks/useMember';
import { useFormat } from '../../../i18n';

/** Such as "Today" for a row, and "Today, Jan 7" for a detail. */
export function useValueDateLabel(valueDate: PlainDate): {
  short: string;
  long: string;
} {
  const { t } = useTranslation();
  const { today } = useMember();
  const { formatDate, formatShortDate } = useFormat();
  const dayCount = differenceInCalendarDays(
    toLocalDate(valueDate),
    toLocalDate(today)
  );
  const day = [t('dates.today'), t('dates.tomorrow')][dayCount];
  const date = formatShortDate(valueDate, today);
  return day
    ? { short: day, long: t('dates.dayAndDate', { day, date }) }
    : { short: date, long: formatDate(valueDate) };
}
