import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../contexts/RuntimeContext';
import { createStyles } from '../../contexts/ThemeContext';
import { StickyBar } from '../ui/Screen';
import { Text } from '../ui/Text';

interface Props {
  uri: string;
  onError: () => void;
}

export function PdfDocument({ uri, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useDevice();
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  return (
    <>
      <View aria-busy={!position} style={styles.pages}>
        <PdfView
          uri={uri}
          onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
          onError={onError}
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
