import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { MovementEvent } from '../../services/api/events';
import { SectionTitle } from '../ui/SectionTitle';
import { FeaturedEventCard } from './FeaturedEventCard';

/** Leaves the edge of the next card visible, which shows that the row scrolls. */
const CARD_WIDTH_RATIO = 0.84;

export function FeaturedEvents({ events }: { events: MovementEvent[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentWidth = useWindowDimensions().width - 2 * spacing.lg;
  const cardWidth = events.length > 1 ? Math.round(contentWidth * CARD_WIDTH_RATIO) : contentWidth;
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('feed.featuredEvents')}
        action={{
          label: t('feed.seeAll'),
          accessibilityLabel: t('feed.seeAllEvents'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
        }}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.md}
        decelerationRate="fast"
        style={styles.row}
        contentContainerStyle={styles.cards}
      >
        {events.map(event => (
          <FeaturedEventCard key={event.id} event={event} width={cardWidth} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.sm },
  row: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
