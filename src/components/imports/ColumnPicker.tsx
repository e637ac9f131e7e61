import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { REQUIRED_FIELDS } from '../../hooks/planning/useBuildingImport';
import { useChoiceSheet } from '../../hooks/useChoiceSheet';
import type { ColumnChoice, ColumnMapping } from '../../services/api/planning';
import type { Choice } from '../../store/Overlays';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Field = keyof ColumnMapping;

const FIELDS: Field[] = ['street', 'houseNumber', 'suffix', 'latitude', 'longitude', 'doors'];

interface Props {
  choice: ColumnChoice;
  onChange: (columnMapping: ColumnMapping) => void;
}

export function ColumnPicker({
  choice: { columns, columnMapping },
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const askChoice = useChoiceSheet();

  async function chooseColumn(field: Field): Promise<void> {
    const currentNames = columnMapping[field];
    const choices: Choice<string[]>[] = columns.map(({ name, examples }) => ({
      value: [name],
      label: name,
      description: examples.join(' · '),
      isSelected: currentNames.includes(name),
    }));
    if (!REQUIRED_FIELDS.includes(field)) {
      choices.unshift({
        value: [],
        label: t('imports.none'),
        isSelected: currentNames.length === 0,
      });
    }
    const names = await askChoice(t(`imports.fields.${field}`), choices);
    if (names) {
      onChange({ ...columnMapping, [field]: names });
    }
  }

  function renderField(field: Field): ReactElement {
    const names = columnMapping[field];
    const isMissing = names.length === 0 && REQUIRED_FIELDS.includes(field);
    const valueText = names.join(' + ') || (isMissing ? t('imports.choose') : t('imports.none'));
    return (
      <ListRow
        key={field}
        title={t(`imports.fields.${field}`)}
        extraLabel={valueText}
        hasChevron={false}
        trailing={
          <Row style={styles.shrinking}>
            <Text
              variant={isMissing ? 'label' : 'meta'}
              color={isMissing ? 'primary' : 'textMuted'}
              style={styles.shrinking}
            >
              {valueText}
            </Text>
            <ChevronDown size={20} color={colors.textMuted} />
          </Row>
        }
        onPress={() => chooseColumn(field)}
      />
    );
  }

  return (
    <>
      <RowGroup>{FIELDS.map(renderField)}</RowGroup>
      <Text variant="meta" color="textMuted">
        {t('imports.columnsHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
