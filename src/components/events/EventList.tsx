import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MovementEvent } from '../../services/api/events';
import { buildAgenda } from '../../utils/agenda';
import { countDaysFromToday } from '../../utils/DateFormat';
import { Row } from '../ui/Layout';
import { CardGap } from '../ui/List';
import { PagedList } from '../ui/PagedList';
import { QueryView } from '../ui/QueryView';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { EventRow } from './EventRow';

function DayHeading({ day }: { day: string }): ReactElement {
  const dateFormat = useDateFormat();
  const isTodayOrTomorrow = countDaysFromToday(day) <= 1;
  return (
    <Row accessible role="heading" wrap style={styles.heading}>
      <Text variant="subsection">{dateFormat.formatWeekday(day)}</Text>
      <Text variant="meta" color="textMuted">
        {isTodayOrTomorrow ? dateFormat.formatShortDate(day) : dateFormat.formatDay(day)}
      </Text>
    </Row>
  );
}

interface Props {
  query: PagedQuery<MovementEvent>;
  emptyState: ReactElement;
}

/** The events of `query`, grouped by day, with its loading, error and empty states. */
export function EventList({ query, emptyState }: Props): ReactElement {
  const now = useCurrentTime();
  const refreshControl = usePullToRefresh();
  const agenda = buildAgenda(query.data ?? [], now);
  return (
    <QueryView query={query} skeleton={<Skeleton blockHeights={[24, 88, 88, 24, 88, 88]} />}>
      {() =>
        agenda.length === 0 ? (
          <ScrollBody refreshControl={refreshControl}>{emptyState}</ScrollBody>
        ) : (
          <PagedList
            query={query}
            data={agenda}
            keyExtractor={item => item.event.id}
            renderItem={({ item }) => (
              <>
                {item.isFirstOfDay && <DayHeading day={item.day} />}
                <EventRow event={item.event} now={now} />
              </>
            )}
            ItemSeparatorComponent={CardGap}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'baseline', rowGap: 0, paddingTop: 2, paddingBottom: spacing.sm },
});
