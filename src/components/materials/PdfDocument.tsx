import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../contexts/RuntimeContext';
import { createStyles } from '../../contexts/ThemeContext';
import { EmptyState } from '../ui/EmptyState';
import { StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';

export function PdfDocument({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useDevice();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon={FileX}
        title={t('materials.unreadableTitle')}
        message={t('materials.unreadableMessage')}
      />
    );
  }
  return (
    <>
      <View style={styles.pages}>
        <PdfView
          uri={uri}
          onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
          onError={() => setHasFailed(true)}
        />
      </View>
      <StickyBar>
        <Text variant="label" color="textMuted" align="center">
          {position ? t('materials.page', position) : t('common.loading')}
        </Text>
      </StickyBar>
    </>
  );
}

const useStyles = createStyles(colors => ({
  pages: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
