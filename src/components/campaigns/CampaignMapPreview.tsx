import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import type { Campaign } from '../../services/api/campaigns';
import { Touchable } from '../ui/Touchable';
import { CampaignMap } from './CampaignMap';

interface Props extends Pick<Campaign, 'areaPolygon'> {
  campaignId: string;
}

/** The map at the top of a list. It does not pan, so a drag on it scrolls the list. */
export const CampaignMapPreview = memo(({ campaignId, areaPolygon }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const height = useWindowDimensions().height * 0.35;
  return (
    <CampaignMap
      campaignId={campaignId}
      areaPolygon={areaPolygon}
      isInteractive={false}
      style={[styles.map, { height }]}
    >
      <Touchable
        label={t('campaigns.expandMap')}
        onPress={() => navigation.navigate('CampaignMap', { campaignId })}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.expandIcon}>
          <Maximize2 size={20} color={colors.text} />
        </View>
      </Touchable>
    </CampaignMap>
  );
});

const useStyles = createStyles(colors => ({
  map: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
  expandIcon: {
    alignSelf: 'flex-end',
    margin: spacing.md,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
