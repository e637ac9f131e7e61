import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { useProfile, useUpdateProfile } from '../../hooks/profile/useProfile';
import { createTextSchema } from '../../utils/validation';
import { FormTextField } from '../form/FormTextField';
import { Button } from '../ui/Button';
import { StickyBar } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';

const profileSchema = z.object({
  displayName: createTextSchema(2, 40),
  neighbourhood: createTextSchema(0, 60),
});

interface Props {
  submitLabel: string;
  onDirtyChange?: (isDirty: boolean) => void;
  onSaved?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ProfileForm({
  submitLabel,
  onDirtyChange,
  onSaved,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: profile.displayName, neighbourhood: profile.neighbourhood ?? '' },
  });
  useEffect(() => {
    onDirtyChange?.(formState.isDirty);
  }, [onDirtyChange, formState.isDirty]);
  const submitForm = handleSubmit(({ displayName, neighbourhood }) =>
    updateProfile.mutate(
      { displayName, neighbourhood: neighbourhood || null },
      { onSuccess: () => onSaved?.() },
    ),
  );

  return (
    <>
      <ScrollBody>
        {children}
        <FormTextField
          control={control}
          name="displayName"
          label={t('auth.displayName')}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('neighbourhood')}
        />
        <FormTextField
          control={control}
          name="neighbourhood"
          label={t('auth.neighbourhood')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </ScrollBody>
      <StickyBar>
        <Button label={submitLabel} isLoading={updateProfile.isPending} onPress={submitForm} />
      </StickyBar>
    </>
  );
}
