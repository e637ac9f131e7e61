import type { ReactElement } from 'react';
import { PdfDocument } from '../components/materials/PdfDocument';
import { ZoomableImage } from '../components/materials/ZoomableImage';
import { Header } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useCachedFile } from '../hooks/useCachedFile';
import type { ScreenProps } from '../navigation/stack';

export function MaterialScreen({ route }: ScreenProps<'Material'>): ReactElement {
  const { title, kind, fileUrl } = route.params.material;
  const query = useCachedFile(fileUrl, kind);
  return (
    <Screen header={<Header title={title} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[480]} />}>
        {uri =>
          kind === 'pdf' ? <PdfDocument uri={uri} /> : <ZoomableImage uri={uri} label={title} />
        }
      </QueryView>
    </Screen>
  );
}
