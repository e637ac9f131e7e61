import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useDevice } from '../../contexts/RuntimeContext';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import type { MapViewProps } from '../../device/componentProps';
import { Text } from '../ui/Text';

export interface MapFrameProps extends Omit<MapViewProps, 'scheme'> {
  /** A screen reader treats the map as one image with this label. */
  label: string;
  style: StyleProp<ViewStyle>;
  onLayout?: ViewProps['onLayout'];
  /** Controls that float above the map. */
  children?: ReactNode;
}

/** The device's map, or a notice when this build has none. */
export function MapFrame({
  label,
  style,
  onLayout,
  children,
  ...mapProps
}: MapFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const { MapView } = useDevice();

  if (!MapView) {
    return (
      <View style={[styles.frame, style, styles.unavailable]}>
        <MapIcon size={22} color={colors.textMuted} />
        <Text variant="meta" color="textMuted">
          {t('common.mapUnavailable')}
        </Text>
      </View>
    );
  }
  return (
    <View onLayout={onLayout} style={[styles.frame, style]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[StyleSheet.absoluteFill, !mapProps.isInteractive && styles.inert]}
      >
        <MapView scheme={scheme} {...mapProps} />
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  inert: { pointerEvents: 'none' },
  unavailable: { maxHeight: 110, alignItems: 'center', justifyContent: 'center' },
}));
