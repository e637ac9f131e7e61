import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import type { Overview } from '../../services/api/overview';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { recordIcons } from './recordKinds';

const MIN_TILE_WIDTH = 132;

export function ManageGrid({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  const openCount = t('organizer.openCount', { count: overview.openCampaigns.length });
  const draftCount = t('organizer.draftCount', { count: overview.draftCampaignCount });
  const tiles = [
    { kind: 'campaign', screen: 'CampaignList', summary: `${openCount}, ${draftCount}` },
    {
      kind: 'post',
      screen: 'PostList',
      summary: t('organizer.publishedCount', { count: overview.postCount }),
    },
    {
      kind: 'event',
      screen: 'EventList',
      summary: t('organizer.upcomingCount', { count: overview.upcomingEventCount }),
    },
    {
      kind: 'petition',
      screen: 'PetitionList',
      summary: t('organizer.openCount', { count: overview.openPetitionCount }),
    },
    {
      kind: 'streetAction',
      screen: 'StreetActionList',
      summary: t('organizer.upcomingCount', { count: overview.upcomingStreetActionCount }),
    },
    {
      kind: 'member',
      screen: 'MemberList',
      summary: t('organizer.peopleCount', { count: overview.memberCount }),
    },
  ] as const;

  return (
    <Row wrap gap="md" style={styles.grid}>
      {tiles.map(({ kind, screen, summary }) => (
        <Touchable
          key={kind}
          label={`${t(`records.${kind}.list`)}, ${summary}`}
          onPress={() => navigation.navigate(screen)}
          style={[styles.tile, { flexBasis }]}
        >
          <Card style={styles.tile}>
            <IconTile icon={recordIcons[kind]} />
            <Column>
              <Text variant="row">{t(`records.${kind}.list`)}</Text>
              <Text variant="meta" color="textMuted">
                {summary}
              </Text>
            </Column>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexGrow: 1 },
});
