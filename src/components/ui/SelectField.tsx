import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoiceSheet } from '../../hooks/useChoiceSheet';
import type { Choice } from '../../store/Overlays';
import { FieldButton } from './FieldButton';

export interface SelectFieldProps {
  label: string;
  choices: Choice<string | null>[];
  value: string | null;
  onChange: (value: string | null) => void;
  error?: string;
}

export function SelectField({
  label,
  choices,
  value,
  onChange,
  error,
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const askChoice = useChoiceSheet();

  async function chooseValue(): Promise<void> {
    const chosenValue = await askChoice(
      label,
      choices.map(choice => ({ ...choice, isSelected: choice.value === value })),
    );
    if (chosenValue !== undefined) {
      onChange(chosenValue);
    }
  }

  const valueText = choices.find(choice => choice.value === value)?.label ?? t('common.loading');
  return <FieldButton label={label} valueText={valueText} error={error} onPress={chooseValue} />;
}
