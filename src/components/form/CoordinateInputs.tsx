import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/RuntimeContext';
import type { TypedPoint } from '../../utils/typedNumbers';
import { Row, TextColumn } from '../ui/Layout';
import { TextField } from '../ui/TextField';

interface Props {
  value: TypedPoint;
  onChange: (value: TypedPoint) => void;
}

export function CoordinateInputs({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  // The decimal pad has no minus sign.
  const keyboardType = useDevice().platform === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <Row wrap gap="md">
      <TextColumn minWidth={120}>
        <TextField
          label={t('place.latitude')}
          value={value.lat}
          onChangeText={lat => onChange({ ...value, lat })}
          keyboardType={keyboardType}
          returnKeyType="done"
        />
      </TextColumn>
      <TextColumn minWidth={120}>
        <TextField
          label={t('place.longitude')}
          value={value.lng}
          onChangeText={lng => onChange({ ...value, lng })}
          keyboardType={keyboardType}
          returnKeyType="done"
        />
      </TextColumn>
    </Row>
  );
}
