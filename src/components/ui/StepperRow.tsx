import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from './ListRow';
import { Stepper } from './Stepper';

interface Props extends ComponentProps<typeof Stepper> {
  description?: string;
}

export function StepperRow({ description, ...stepperProps }: Props): ReactElement {
  return (
    <ListRow
      title={stepperProps.label}
      subtitle={description}
      trailing={<Stepper {...stepperProps} />}
    />
  );
}
