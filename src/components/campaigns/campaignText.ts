import { t } from '../../i18n';
import type { Campaign } from '../../services/api/campaigns';
import { countDaysFromToday, type DateFormat } from '../../utils/DateFormat';
import { getProgressPercent } from '../../utils/progress';

export function describeTotal({ doorsKnocked, doorTarget }: Campaign): string {
  const percent = getProgressPercent(doorsKnocked, doorTarget);
  return t('campaigns.totalLabel', { knocked: doorsKnocked, target: doorTarget, percent });
}

export function describeDates({ startsOn, endsOn }: Campaign, dateFormat: DateFormat): string {
  if (countDaysFromToday(startsOn) > 0) {
    return t('campaigns.starts', { day: dateFormat.formatDay(startsOn) });
  }
  const range = `${dateFormat.formatDay(startsOn)} – ${dateFormat.formatDay(endsOn)}`;
  const daysLeft = countDaysFromToday(endsOn);
  return daysLeft < 0 ? range : `${range} · ${t('campaigns.daysLeft', { count: daysLeft })}`;
}

export function describeMeeting(meetAt: string, dateFormat: DateFormat): string {
  const time = dateFormat.formatNearDateTime(meetAt);
  return countDaysFromToday(meetAt) < 0 ? t('teams.met', { time }) : t('teams.meets', { time });
}
