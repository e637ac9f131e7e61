import CircleCheck from 'lucide-react-native/icons/circle-check';
import Contrast from 'lucide-react-native/icons/contrast';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eraser from 'lucide-react-native/icons/eraser';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateBuilding } from '../../hooks/buildings/useUpdateBuilding';
import { useChoiceSheet } from '../../hooks/useChoiceSheet';
import type { Building, BuildingUpdate } from '../../services/api/buildings';
import type { Choice } from '../../store/Overlays';
import { IconButton } from '../ui/IconButton';
import { accessIcons } from './accessIcons';

const ACCESS_STATUSES = ['locked_entrance', 'do_not_return', 'vacant'] as const;

interface Props {
  building: Building;
  canLead: boolean;
}

/** Sets the access status and, for a lead, the mark. */
export function BuildingMenuButton({ building, canLead }: Props): ReactElement {
  const { t } = useTranslation();
  const askChoice = useChoiceSheet();
  const updateBuilding = useUpdateBuilding(building.id);

  function listChoices(): Choice<BuildingUpdate>[] {
    const choices: Choice<BuildingUpdate>[] = ACCESS_STATUSES.map(accessStatus => ({
      value: { accessStatus },
      label: t(`buildings.access.${accessStatus}`),
      icon: accessIcons[accessStatus],
      isSelected: accessStatus === building.accessStatus,
    }));
    if (building.accessStatus) {
      choices.push({
        value: { accessStatus: null },
        label: t('buildings.clearAccess'),
        icon: LockOpen,
      });
    }
    if (canLead && building.status === 'todo') {
      choices.push({
        value: { status: 'started' },
        label: t('buildings.mark.started'),
        icon: Contrast,
      });
    }
    if (canLead && building.status !== 'done') {
      choices.push({
        value: { status: 'done' },
        label: t('buildings.mark.done'),
        icon: CircleCheck,
      });
    }
    if (canLead && building.mark) {
      choices.push({ value: { status: 'todo' }, label: t('buildings.clearMark'), icon: Eraser });
    }
    return choices;
  }

  async function showMenu(): Promise<void> {
    const update = await askChoice(building.address, listChoices());
    if (update) {
      updateBuilding.mutate(update);
    }
  }

  return <IconButton label={t('common.moreOptions')} icon={Ellipsis} onPress={showMenu} />;
}
