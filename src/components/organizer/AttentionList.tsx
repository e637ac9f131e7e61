import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../constants/icon';
import type { Overview } from '../../services/api/overview';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { NoticeRow } from '../ui/NoticeRow';

interface AttentionItem {
  kind: 'reports' | 'recounts' | 'leaderless' | 'unassigned';
  count: number;
  icon: IconComponent;
  subtitle: string;
  onPress: () => void;
}

export function AttentionList({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const campaignItems = overview.openCampaigns.flatMap(
    ({ id: campaignId, name, ...counts }): AttentionItem[] => [
      {
        kind: 'recounts',
        count: counts.recountCount,
        icon: TriangleAlert,
        subtitle: name,
        onPress: () => navigation.navigate('CampaignRecounts', { campaignId }),
      },
      {
        kind: 'leaderless',
        count: counts.leaderlessTeamCount,
        icon: Star,
        subtitle: name,
        onPress: () => navigation.navigate('TeamList', { campaignId }),
      },
      {
        kind: 'unassigned',
        count: counts.unassignedVolunteerCount,
        icon: UserPlus,
        subtitle: name,
        onPress: () => navigation.navigate('Volunteers', { campaignId, unassigned: true }),
      },
    ],
  );
  const reportsItem: AttentionItem = {
    kind: 'reports',
    count: overview.reportedCommentCount,
    icon: Flag,
    subtitle: t('organizer.reportsHint'),
    onPress: () => navigation.navigate('Moderation'),
  };
  const items = [reportsItem, ...campaignItems].filter(item => item.count > 0);

  if (items.length === 0) {
    return <NoticeRow tone="success" icon={CircleCheck} message={t('organizer.allClear')} />;
  }
  return (
    <RowGroup>
      {items.map(({ kind, count, icon, ...rowProps }, index) => (
        <ListRow
          key={index}
          leading={<IconTile icon={icon} tone={kind === 'reports' ? 'danger' : 'warning'} />}
          title={t(`organizer.${kind}`, { count })}
          {...rowProps}
        />
      ))}
    </RowGroup>
  );
}
