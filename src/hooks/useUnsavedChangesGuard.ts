import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../contexts/RuntimeContext';

/**
 * Asks before the screen is left with unsaved changes. After a save, pass the navigation call to
 * the returned function, which runs it once the guard is lifted.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): (leave: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const [exit, setExit] = useState<{ leave: () => void } | null>(null);

  usePreventRemove(hasChanges && !exit, async ({ data }) => {
    const isConfirmed = await overlays.askConfirmation({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('forms.discard'),
      cancelLabel: t('forms.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    exit?.leave();
  }, [exit]);

  return leave => setExit({ leave });
}
