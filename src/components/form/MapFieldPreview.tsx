import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { MapFrame, type MapFrameProps } from '../map/MapFrame';

/** The still map that shows a form field's pin or area. */
export function MapFieldPreview(
  props: Pick<MapFrameProps, 'bounds' | 'markers' | 'polygons'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <MapFrame label={t('place.mapLabel')} isInteractive={false} style={styles.map} {...props} />
  );
}

const styles = StyleSheet.create({
  map: { height: 140, borderRadius: radii.card },
});
