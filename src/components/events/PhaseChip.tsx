import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventPhase } from '../../utils/agenda';
import { Chip } from '../ui/Chip';

export const PHASE_TONES = { running: 'warning', ended: 'neutral', cancelled: 'danger' } as const;

export function PhaseChip({ phase }: { phase: Exclude<EventPhase, 'upcoming'> }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`events.phases.${phase}`)} tone={PHASE_TONES[phase]} />;
}
