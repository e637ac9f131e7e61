import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import Dialog from 'react-native-dialog';
import { useStore } from 'zustand';
import { radii, spacing } from '../../constants/theme';
import { useOverlays } from '../../contexts/RuntimeContext';
import { createStyles } from '../../contexts/ThemeContext';
import { Button } from './Button';
import { Text } from './Text';

/**
 * Shows `overlays.askConfirmation`. The library's buttons have no role and its titles can be
 * invisible on Android, so only its container is used.
 */
export function ConfirmDialog(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * 0.8;
  // iOS drops the presentation of a dialog while a sheet is presented, and never retries it.
  const confirmation = useStore(useOverlays().store, state =>
    state.presentedSheetCount === 0 ? state.confirmation : null,
  );
  useEffect(() => {
    if (confirmation) {
      Keyboard.dismiss();
    }
  }, [confirmation]);
  if (!confirmation) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;
  const cancelDialog = (): void => resolve(false);

  return (
    <Dialog.Container
      visible
      onBackdropPress={cancelDialog}
      onRequestClose={cancelDialog}
      blurComponentIOS={<View />}
      headerStyle={styles.unusedHeader}
      contentStyle={{ ...styles.dialog, maxHeight }}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="excerpt" color="textMuted" style={styles.message}>
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => resolve(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="outlined"
          onPress={cancelDialog}
        />
      </ScrollView>
    </Dialog.Container>
  );
}

const useStyles = createStyles(colors => ({
  dialog: {
    width: 288,
    padding: 0,
    margin: 0,
    borderRadius: radii.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unusedHeader: { display: 'none' },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
}));
