import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfDocument } from '../components/materials/PdfDocument';
import { ZoomableImage } from '../components/materials/ZoomableImage';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useCachedFile } from '../hooks/useCachedFile';
import type { ScreenProps } from '../navigation/stack';

export function MaterialScreen({ navigation, route }: ScreenProps<'Material'>): ReactElement {
  const { title, kind, fileUrl } = route.params.material;
  const { t } = useTranslation();
  const query = useCachedFile(fileUrl, kind);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function renderFile(uri: string): ReactElement {
    if (isUnreadable) {
      return (
        <EmptyState
          isAnnounced
          icon={FileX}
          title={t('materials.unreadableTitle')}
          message={t('materials.unreadableMessage')}
          action={{ label: t('failure.goBack'), onPress: navigation.goBack }}
        />
      );
    }
    const viewerProps = { uri, onError: () => setIsUnreadable(true) };
    return kind === 'pdf' ? (
      <PdfDocument {...viewerProps} />
    ) : (
      <ZoomableImage label={title} {...viewerProps} />
    );
  }

  return (
    <Screen
      header={<Header title={title} />}
      offlineDetail={query.data ? t('materials.offlineSaved') : t('materials.offlineNotSaved')}
    >
      <QueryView
        query={query}
        errorTitle={t('materials.downloadFailed')}
        skeleton={<Skeleton blockHeights={[520]} />}
      >
        {renderFile}
      </QueryView>
    </Screen>
  );
}
