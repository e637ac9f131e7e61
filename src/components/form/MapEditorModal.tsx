import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { MapFrame, type MapFrameProps } from '../map/MapFrame';
import { Header } from '../ui/Header';
import { MetaLine } from '../ui/MetaLine';
import { Screen, StickyBar } from '../ui/Screen';
import { ModalToast } from '../ui/Toast';

interface Props extends Pick<
  MapFrameProps,
  'bounds' | 'focusBounds' | 'markers' | 'polygons' | 'onPress'
> {
  title: string;
  hint?: string;
  onClose: () => void;
  /** The controls below the map. */
  children: ReactNode;
}

/** A full-screen map above the form that it edits a value of. */
export function MapEditorModal({
  title,
  hint,
  onClose,
  children,
  ...mapProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Modal
      animationType="fade"
      // On iOS, fullScreen detaches the root view, which measures the safe area insets.
      presentationStyle="overFullScreen"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen header={<Header title={title} onBack={onClose} />}>
        {hint ? (
          <View style={styles.hint}>
            <MetaLine icon={Pointer} text={hint} color="text" />
          </View>
        ) : null}
        <MapFrame label={t('place.mapLabel')} isInteractive style={styles.map} {...mapProps} />
        <StickyBar>{children}</StickyBar>
      </Screen>
      <ModalToast />
    </Modal>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
