import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../ui/Segments';

interface Props {
  isPast: boolean;
  onChange: (isPast: boolean) => void;
}

export function PeriodSegments({ isPast, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Segments
      value={isPast ? 'past' : 'upcoming'}
      onChange={period => onChange(period === 'past')}
      options={[
        { value: 'upcoming', label: t('organizer.upcoming') },
        { value: 'past', label: t('organizer.past') },
      ]}
    />
  );
}
