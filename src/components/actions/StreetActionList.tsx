import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type PhoneLocation, useLocation } from '../../hooks/actions/useLocation';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { StreetAction } from '../../services/api/streetActions';
import { sortByDistance } from '../../utils/distance';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Row, TextColumn } from '../ui/Layout';
import { CardGap, List } from '../ui/List';
import { MetaLine } from '../ui/MetaLine';
import { QueryView, type ViewableQuery } from '../ui/QueryView';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { StreetActionCard } from './StreetActionCard';

function OrderNotice({ status, retryLocation, openSettings }: PhoneLocation): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <TextColumn minWidth={210}>
        <MetaLine
          icon={status === 'located' ? LocateFixed : CalendarDays}
          text={t(`streetActions.order.${status}`)}
        />
      </TextColumn>
      {status === 'denied' && (
        <Button
          label={t('common.openSettings')}
          variant="link"
          size="compact"
          onPress={openSettings}
        />
      )}
      {status === 'unavailable' && (
        <Button label={t('common.retry')} variant="link" size="compact" onPress={retryLocation} />
      )}
    </Row>
  );
}

/** Mounted only when there are actions to sort, so that location is requested in context. */
function SortedActions({ actions }: { actions: StreetAction[] }): ReactElement {
  const location = useLocation();
  const origin = location.point;
  const sortedActions = useMemo(
    () => (origin ? sortByDistance(actions, origin) : actions),
    [actions, origin],
  );
  return (
    <List
      data={sortedActions}
      keyExtractor={action => action.id}
      renderItem={({ item, index }) => (
        <StreetActionCard action={item} origin={origin} hasMap={index === 0} />
      )}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={<OrderNotice {...location} />}
    />
  );
}

interface Props {
  query: ViewableQuery<StreetAction[]>;
  onShowPetitions: () => void;
}

export function StreetActionList({ query, onShowPetitions }: Props): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  return (
    <QueryView query={query} skeleton={<Skeleton blockHeights={[20, 320, 190]} />}>
      {actions =>
        actions.length > 0 ? (
          <SortedActions actions={actions} />
        ) : (
          <ScrollBody refreshControl={refreshControl}>
            <EmptyState
              icon={Megaphone}
              title={t('streetActions.emptyTitle')}
              message={t('streetActions.emptyMessage')}
              action={{ label: t('streetActions.seePetitions'), onPress: onShowPetitions }}
            />
          </ScrollBody>
        )
      }
    </QueryView>
  );
}
