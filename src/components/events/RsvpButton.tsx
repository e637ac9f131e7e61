import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToggleRsvp } from '../../hooks/events/useToggleRsvp';
import type { MovementEvent } from '../../services/api/events';
import { Button, type ButtonProps } from '../ui/Button';

interface Props extends Pick<ButtonProps, 'size' | 'variant'> {
  event: MovementEvent;
}

/** One tap toggles the RSVP. `variant` applies while the user is not going. */
export function RsvpButton({ event, variant, size }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useToggleRsvp();
  const { isGoing, title } = event;
  return (
    <Button
      label={t(isGoing ? 'events.going' : 'events.rsvp')}
      accessibilityLabel={t(isGoing ? 'events.goingTo' : 'events.rsvpTo', { title })}
      variant={isGoing ? 'completed' : variant}
      size={size}
      isSelected={isGoing}
      // A list recycles this button for other events.
      isLoading={isPending && variables.id === event.id}
      onPress={() => mutate(event)}
    />
  );
}
