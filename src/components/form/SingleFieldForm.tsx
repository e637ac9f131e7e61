import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { useServerCommand } from '../../hooks/useServerCommand';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { HttpClient } from '../../services/api/client';
import { createTextSchema } from '../../utils/validation';
import { Button } from '../ui/Button';
import { StickyBar } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import type { TextFieldProps } from '../ui/TextField';
import { FormTextField } from './FormTextField';

interface Props {
  field: TextFieldProps;
  initialText?: string;
  maxLength: number;
  submitLabel: string;
  successMessage?: string;
  sendText: (http: HttpClient, text: string) => Promise<void>;
  /** Shown above the field. */
  children: ReactNode;
}

/** Sends one required text to the server, then goes back. */
export function SingleFieldForm({
  field,
  initialText = '',
  maxLength,
  submitLabel,
  successMessage,
  sendText,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: createTextSchema(1, maxLength) })),
    defaultValues: { text: initialText },
  });
  const leaveScreen = useUnsavedChangesGuard(formState.isDirty);
  const { runCommand, isPending } = useServerCommand();
  const submitForm = handleSubmit(({ text }) =>
    runCommand({
      sendRequest: http => sendText(http, text),
      successMessage,
      onSuccess: () => leaveScreen(navigation.goBack),
    }),
  );

  return (
    <>
      <ScrollBody>
        {children}
        <FormTextField control={control} name="text" {...field} />
      </ScrollBody>
      <StickyBar>
        <Button
          label={submitLabel}
          isLoading={formState.isSubmitting || isPending}
          onPress={submitForm}
        />
      </StickyBar>
    </>
  );
}
