import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { describeError } from '../../i18n/describeError';
import { hasErrorCode, OfflineError } from '../../services/api/errors';
import { EmptyState } from './EmptyState';

export type ViewableQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'error' | 'isStale'> & {
  refetch: () => unknown;
};

interface Props<Data> {
  query: ViewableQuery<Data>;
  skeleton: ReactElement;
  /** Names what failed to load, where that is only a part of the screen. */
  errorTitle?: string;
  children: (data: Data) => ReactNode;
}

function isUnavailable(error: Error | null): boolean {
  return hasErrorCode(error, 'not_found', 'forbidden');
}

/** The data that QueryView shows, for the parts of a screen outside it. */
export function getShownData<Data>({ data, error }: ViewableQuery<Data>): Data | undefined {
  return isUnavailable(error) ? undefined : data;
}

/** A record that was deleted, or that the user may no longer see. */
export function GoneState({ message }: { message?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      isAnnounced
      icon={CircleSlash}
      title={t('failure.goneTitle')}
      message={message ?? t('errors.not_found')}
      action={{ label: t('failure.goBack'), onPress: navigation.goBack }}
    />
  );
}

/** Shows a query's loading, error and deleted states. Cached data outlasts a failed refetch. */
export function QueryView<Data>({ query, skeleton, errorTitle, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  useRefetchOnFocus(query);

  if (isUnavailable(query.error)) {
    return <GoneState message={describeError(query.error)} />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error) {
    return skeleton;
  }
  return (
    <EmptyState
      isAnnounced
      icon={query.error instanceof OfflineError ? CloudOff : CircleAlert}
      title={errorTitle ?? t('failure.loadTitle')}
      message={describeError(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}
