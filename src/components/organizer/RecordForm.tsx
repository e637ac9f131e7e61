import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { UPLOAD_MUTATION_KEY } from '../../hooks/organizer/useFileUpload';
import { useServerCommand } from '../../hooks/useServerCommand';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { ApiError } from '../../services/api/errors';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/Field';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { Screen, StickyBar } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import type { RecordDefinition } from './RecordDefinition';

export interface RecordFormProps<Read, Values extends FieldValues, Body> {
  definition: RecordDefinition<Read, Values, Body>;
  record: Read | undefined;
  /** Each replaces the default of going back. */
  onSaved?: (savedRecord: Read, previousRecord: Read | undefined) => void;
  onDeleted?: () => void;
  children: (form: UseFormReturn<Values>, record: Read | undefined) => ReactNode;
}

/** Untouched fields are not sent, so that a save does not undo someone else's change to them. */
function pickChangedFields<Body extends object>(body: Body, initialBody: Body): Partial<Body> {
  const changes: Partial<Body> = {};
  for (const name in body) {
    if (JSON.stringify(body[name]) !== JSON.stringify(initialBody[name])) {
      changes[name] = body[name];
    }
  }
  return changes;
}

/** The saving, deleting, server errors and unsaved-changes prompt that every form shares. */
export function RecordForm<
  Read extends { id: string },
  Values extends FieldValues,
  Body extends object,
>({
  definition,
  record,
  onSaved,
  onDeleted,
  children,
}: RecordFormProps<Read, Values, Body>): ReactElement {
  const { kind, endpoint, resolver, buildValues, buildBody, describeDeletion } = definition;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { http, queryClient, runtime } = useAccount();
  const [initialValues] = useState(() => buildValues(record));
  const form = useForm<Values>({ resolver, defaultValues: initialValues });
  const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);
  const { runCommand } = useServerCommand();
  const isUploading = useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
  const isFieldName = (name: string): name is Path<Values> => name in initialValues;

  function showFailure(error: unknown): void {
    const fieldErrors = error instanceof ApiError ? error.body.fieldErrors : null;
    for (const [name, message] of Object.entries(fieldErrors ?? {})) {
      if (isFieldName(name)) {
        form.setError(name, { message });
      }
    }
    // The field may be scrolled out of view.
    runtime.overlays.showError(error);
  }

  async function saveRecord(values: Values): Promise<void> {
    const body = buildBody(values);
    const savedRecord = await (record
      ? endpoint.updateRecord(http, record.id, pickChangedFields(body, buildBody(initialValues)))
      : endpoint.createRecord(http, body));
    queryClient.invalidateQueries();
    runtime.overlays.showToast(t('forms.saved'));
    leaveScreen(() => (onSaved ? onSaved(savedRecord, record) : navigation.goBack()));
  }

  function deleteRecord(deletedRecord: Read): void {
    const { name, message } = describeDeletion(deletedRecord);
    runCommand({
      confirmation: {
        title: t('forms.deleteTitle', { name }),
        message,
        confirmLabel: t('forms.confirmDelete'),
        isDestructive: true,
      },
      sendRequest: () => endpoint.deleteRecord(http, deletedRecord.id),
      successMessage: t('forms.deleted'),
      onSuccess: () => leaveScreen(onDeleted ?? navigation.goBack),
    });
  }

  const submitForm = form.handleSubmit(values => saveRecord(values).catch(showFailure));
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <Screen
      header={
        <Header title={t(`records.${kind}.${record ? 'edit' : 'new'}`)}>
          {record && (
            <IconButton
              label={t('forms.delete')}
              icon={Trash2}
              color="danger"
              onPress={() => deleteRecord(record)}
            />
          )}
        </Header>
      }
    >
      <ScrollBody>{children(form, record)}</ScrollBody>
      <StickyBar>
        <FieldError message={hasFieldErrors ? t('forms.checkFields') : undefined} />
        <Button
          label={record ? t('forms.save') : t(`records.${kind}.create`)}
          isDisabled={isUploading}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      </StickyBar>
    </Screen>
  );
}
