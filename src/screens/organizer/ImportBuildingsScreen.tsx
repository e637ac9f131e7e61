import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportForm } from '../../components/imports/ImportForm';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Header } from '../../components/ui/Header';
import { Screen, StickyBar } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { MAX_FILE_MEGABYTES, useBuildingImport } from '../../hooks/planning/useBuildingImport';
import { useSpokenMessage } from '../../hooks/useSpokenMessage';
import type { ScreenProps } from '../../navigation/stack';

export function ImportBuildingsScreen({
  navigation,
  route,
}: ScreenProps<'ImportBuildings'>): ReactElement {
  const { campaignId } = route.params;
  const { t } = useTranslation();
  const buildingImport = useBuildingImport(campaignId);
  const { file, result } = buildingImport;
  const doneTitle =
    result &&
    t('imports.doneTitle', { count: result.newBuildingCount + result.updatedBuildingCount });
  useSpokenMessage(doneTitle);

  function renderStep(): ReactElement {
    if (doneTitle) {
      return (
        <>
          <EmptyState icon={CircleCheck} title={doneTitle} message={t('imports.doneMessage')} />
          <StickyBar>
            <Button
              label={t('manageCampaign.split')}
              onPress={() => navigation.replace('SplitTeams', { campaignId })}
            />
            <Button variant="link" label={t('splits.later')} onPress={navigation.goBack} />
          </StickyBar>
        </>
      );
    }
    if (file) {
      return <ImportForm fileName={file.name} buildingImport={buildingImport} />;
    }
    return (
      <>
        <ScrollBody>
          <EmptyState
            icon={FileSpreadsheet}
            title={t('imports.introTitle')}
            message={t('imports.introMessage', { megabytes: MAX_FILE_MEGABYTES })}
          />
        </ScrollBody>
        <StickyBar>
          <Button label={t('imports.chooseFile')} onPress={buildingImport.chooseFile} />
        </StickyBar>
      </>
    );
  }

  return <Screen header={<Header title={t('manageCampaign.import')} />}>{renderStep()}</Screen>;
}
