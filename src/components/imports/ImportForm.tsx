import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BuildingImport } from '../../hooks/planning/useBuildingImport';
import { Button } from '../ui/Button';
import { FailureNotice } from '../ui/FailureNotice';
import { StickyBar } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { ColumnPicker } from './ColumnPicker';
import { ImportFileCard } from './ImportFileCard';
import { ImportPreview } from './ImportPreview';

interface Props {
  fileName: string;
  buildingImport: BuildingImport;
}

export function ImportForm({ fileName, buildingImport }: Props): ReactElement {
  const { t } = useTranslation();
  const { choice, preview, previewError, uploadShare, readShare, isStoring } = buildingImport;
  const newCount = preview?.newBuildingCount ?? 0;
  const updatedCount = preview?.updatedBuildingCount ?? 0;
  const submitLabel =
    newCount === 0 && updatedCount > 0
      ? t('imports.submitUpdate', { count: updatedCount })
      : t('imports.submit', { count: newCount });

  return (
    <>
      <ScrollBody>
        <ImportFileCard
          fileName={fileName}
          rowCount={preview?.rowCount}
          uploadShare={uploadShare}
          readShare={readShare}
          onChange={buildingImport.chooseFile}
        />
        {previewError && (
          <FailureNotice error={previewError} onRetry={buildingImport.retryPreview} />
        )}
        {preview && <ImportPreview preview={preview} />}
        {!preview && uploadShare !== null && <Skeleton blockHeights={[68, 190, 44]} isInset />}
        {choice && !isStoring && (
          <ColumnPicker choice={choice} onChange={buildingImport.changeMapping} />
        )}
      </ScrollBody>
      <StickyBar>
        <Button
          label={preview ? submitLabel : t('manageCampaign.import')}
          isDisabled={newCount + updatedCount === 0}
          isLoading={isStoring}
          onPress={buildingImport.storeBuildings}
        />
      </StickyBar>
    </>
  );
}
