import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { FormDateField } from '../../components/form/FormDateField';
import { FormPlaceField } from '../../components/form/FormPlaceField';
import { FormTextField } from '../../components/form/FormTextField';
import type { RecordDefinition } from '../../components/organizer/RecordDefinition';
import { RecordFormScreen } from '../../components/organizer/RecordFormScreen';
import { recordIcons } from '../../components/organizer/recordKinds';
import { RowGroup } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/stack';
import { RecordEndpoint } from '../../services/api/records';
import type { Team } from '../../services/api/teams';
import type { Schemas } from '../../services/api/types';
import { getInitialDate } from '../../utils/initialDate';
import {
  createCountSchema,
  EMPTY_POINT,
  formatPoint,
  parseCount,
  parsePoint,
  pointSchema,
} from '../../utils/typedNumbers';
import { titleSchema } from '../../utils/validation';

const schema = z.object({
  name: titleSchema,
  capacity: createCountSchema(1000),
  meetAt: z.date(),
  meetPlace: titleSchema,
  point: pointSchema,
});

function createDefinition(
  campaignId: string,
): RecordDefinition<Team, z.infer<typeof schema>, Schemas['TeamCreate']> {
  return {
    kind: 'team',
    endpoint: new RecordEndpoint('/teams', `/campaigns/${campaignId}`),
    resolver: zodResolver(schema),
    buildValues: team => ({
      name: team?.name ?? '',
      capacity: String(team?.capacity ?? 12),
      meetAt: getInitialDate(team?.meetAt, 10),
      meetPlace: team?.meetPlace ?? '',
      point: team ? formatPoint({ lat: team.meetLat, lng: team.meetLng }) : EMPTY_POINT,
    }),
    buildBody: ({ point, ...values }) => ({
      ...values,
      capacity: parseCount(values.capacity),
      meetAt: values.meetAt.toISOString(),
      meetLat: parsePoint(point).lat,
      meetLng: parsePoint(point).lng,
    }),
    describeDeletion: ({ name, memberCount }) => ({
      name,
      message: t('records.team.deleteMessage', { count: memberCount }),
    }),
  };
}

export function TeamFormScreen({ navigation, route }: ScreenProps<'TeamForm'>): ReactElement {
  const { campaignId, id, isForBuilding } = route.params;
  const returnToBuilding = (team: Team): void =>
    navigation.popTo('BuildingForm', { campaignId, createdTeamId: team.id }, { merge: true });

  return (
    <RecordFormScreen
      definition={createDefinition(campaignId)}
      recordId={id}
      onSaved={isForBuilding ? returnToBuilding : undefined}
    >
      {({ control }, team) => (
        <>
          {team && (
            <RowGroup>
              <ListRow
                icon={recordIcons.volunteer}
                title={t('records.team.roster')}
                subtitle={t('records.team.memberCount', team)}
                onPress={() => navigation.navigate('Volunteers', { campaignId, teamId: team.id })}
              />
              <ListRow
                icon={recordIcons.building}
                title={t('records.team.canvass')}
                subtitle={t('records.team.canvassHint')}
                onPress={() => navigation.navigate('Team', { teamId: team.id })}
              />
            </RowGroup>
          )}
          <FormTextField control={control} name="name" label={t('organizer.fields.name')} />
          <FormTextField
            control={control}
            name="capacity"
            label={t('records.team.capacity')}
            inputMode="numeric"
          />
          <FormDateField control={control} name="meetAt" label={t('records.team.meetAt')} />
          <FormTextField
            control={control}
            name="meetPlace"
            label={t('organizer.fields.meetPlace')}
          />
          <FormPlaceField control={control} name="point" />
        </>
      )}
    </RecordFormScreen>
  );
}
