import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../contexts/RuntimeContext';
import { useSignPetition } from '../../hooks/actions/usePetitions';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { Petition } from '../../services/api/petitions';
import { Button, type ButtonProps } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Confetti } from '../ui/Confetti';
import { Row } from '../ui/Layout';
import { LinkedText } from '../ui/LinkedText';
import { MetaLine } from '../ui/MetaLine';
import { StickyBar } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { PetitionProgress } from './PetitionProgress';
import { describeClosing } from './petitionText';

function GoalStatus({ petition }: { petition: Petition }): ReactElement | null {
  const { t } = useTranslation();
  const remainingCount = petition.goal - petition.signatureCount;
  if (remainingCount <= 0) {
    return <MetaLine icon={Flag} text={t('petitions.goalReached')} color="success" />;
  }
  return petition.isClosed ? null : (
    <MetaLine icon={Flag} text={t('petitions.remaining', { count: remainingCount })} />
  );
}

export function PetitionDetail({ petition }: { petition: Petition }): ReactElement {
  const { t } = useTranslation();
  const overlays = useOverlays();
  const dateFormat = useDateFormat();
  const refreshControl = usePullToRefresh();
  const signPetition = useSignPetition(petition.id);
  useSpokenMessage(signPetition.isSuccess ? t('petitions.thanks') : undefined);

  async function confirmSignature(): Promise<void> {
    const isConfirmed = await overlays.askConfirmation({
      title: t('petitions.confirmTitle'),
      message: t('petitions.confirmMessage'),
      confirmLabel: t('petitions.confirmSign'),
    });
    if (isConfirmed) {
      signPetition.mutate();
    }
  }

  function getButtonProps(): Omit<ButtonProps, 'onPress'> {
    if (petition.isSigned) {
      return { label: t('petitions.signed'), variant: 'completed', isDisabled: true };
    }
    return petition.isClosed
      ? { label: t('petitions.closed'), isDisabled: true }
      : { label: t('petitions.sign'), icon: PenLine, isLoading: signPetition.isPending };
  }

  return (
    <>
      <ScrollBody refreshControl={refreshControl}>
        <Row>
          <Chip
            label={describeClosing(petition, dateFormat)}
            icon={CalendarClock}
            tone={petition.isClosed ? 'neutral' : 'primary'}
          />
        </Row>
        <Text role="heading" variant="headline">
          {petition.title}
        </Text>
        <Card>
          <PetitionProgress petition={petition} countVariant="headline" />
          <GoalStatus petition={petition} />
        </Card>
        <LinkedText text={petition.body} />
      </ScrollBody>
      <StickyBar>
        <Button {...getButtonProps()} onPress={confirmSignature} />
      </StickyBar>
      {signPetition.isSuccess && <Confetti />}
    </>
  );
}
