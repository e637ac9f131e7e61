import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/organizer/useRecord';
import { Header } from '../ui/Header';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { RecordForm, type RecordFormProps } from './RecordForm';

/** Loads the record, if there is one, and shows its form. */
export function RecordFormScreen<
  Read extends { id: string },
  Values extends FieldValues,
  Body extends object,
>({
  recordId,
  ...formProps
}: Omit<RecordFormProps<Read, Values, Body>, 'record'> & {
  recordId: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, endpoint } = formProps.definition;
  const query = useRecord(endpoint, recordId);

  if (recordId === undefined || query.data) {
    return <RecordForm record={query.data} {...formProps} />;
  }
  return (
    <Screen header={<Header title={t(`records.${kind}.edit`)} />}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[72, 72, 72, 140]} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
