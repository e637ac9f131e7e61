import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ProgressBar } from '../ui/ProgressBar';

interface Props {
  fileName: string;
  rowCount: number | undefined;
  uploadShare: number | null;
  readShare: number;
  onChange: () => void;
}

export function ImportFileCard({
  fileName,
  rowCount,
  uploadShare,
  readShare,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function describeState(): string | undefined {
    if (uploadShare === null) {
      return rowCount === undefined ? undefined : t('imports.rows', { count: rowCount });
    }
    return uploadShare < 1
      ? t('upload.progress', { percent: Math.floor(uploadShare * 100) })
      : t('imports.reading', { percent: Math.floor(readShare * 100) });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={FileSpreadsheet} />}
          title={fileName}
          subtitle={describeState()}
          trailing={
            uploadShare === null ? (
              <Button
                variant="link"
                size="compact"
                label={t('imports.change')}
                accessibilityLabel={t('imports.changeFile')}
                onPress={onChange}
              />
            ) : (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
            )
          }
        />
      </RowGroup>
      {uploadShare !== null && <ProgressBar value={uploadShare + readShare} total={2} />}
    </>
  );
}
