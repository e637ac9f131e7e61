import { t } from '../../i18n';
import type { Petition } from '../../services/api/petitions';
import { countDaysFromToday, type DateFormat } from '../../utils/DateFormat';
import { formatNumber } from '../../utils/text';

const MAX_COUNTDOWN_DAYS = 7;

export function describeClosing({ isClosed, closesAt }: Petition, dateFormat: DateFormat): string {
  if (isClosed) {
    return t('petitions.finalCount');
  }
  if (!closesAt) {
    return t('petitions.noClosingDate');
  }
  const dayCount = countDaysFromToday(closesAt);
  if (dayCount === 0) {
    return t('petitions.closesToday', { time: dateFormat.formatTime(closesAt) });
  }
  return dayCount > 0 && dayCount <= MAX_COUNTDOWN_DAYS
    ? t('petitions.closesIn', { count: dayCount })
    : t('petitions.closesOn', { day: dateFormat.formatDay(closesAt) });
}

export function describeSignatures({ signatureCount, goal }: Petition): string {
  return `${formatNumber(signatureCount)} ${t('petitions.ofGoal', { count: goal })}`;
}
