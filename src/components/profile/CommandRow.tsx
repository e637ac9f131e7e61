import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { ListRow } from '../ui/ListRow';

type Props = ComponentProps<typeof ListRow> & { isPending: boolean };

/** A row that sends a request. It spins and ignores presses until the request ends. */
export function CommandRow({ isPending, onPress, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      hasChevron={false}
      trailing={
        isPending && <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
      }
      onPress={isPending ? undefined : onPress}
    />
  );
}
