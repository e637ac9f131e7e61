import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { useCachedFile } from '../../hooks/useCachedFile';
import { Text } from '../ui/Text';

interface Props {
  imageUrl: string;
  title: string;
  /** The frame has its size before the image loads, so that the list does not jump. */
  aspectRatio: number;
}

export function PostImage({ imageUrl, title, aspectRatio }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, isError } = useCachedFile(imageUrl, 'image');
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {uri !== undefined && (
        <Image
          key={imageUrl}
          source={{ uri }}
          accessible
          aria-label={t('feed.image', { title })}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === undefined && isError && (
        <>
          <ImageOff size={22} color={colors.textMuted} />
          <Text variant="meta" color="textMuted" align="center">
            {t('feed.imageUnavailable')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
