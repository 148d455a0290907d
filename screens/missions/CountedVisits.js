import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { Text } from '../../components/base/Text.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { PlaceListRow } from '../../components/places/PlaceListRow.js';
import { listCountedVisits } from '../../domain/missions.js';
import { useMissionInputs } from '../../hooks/useMissions.js';

export function CountedVisits({ mission }) {
  const { t } = useTranslation('missions');
  const navigation = useNavigation();
  const visits = listCountedVisits(mission, useMissionInputs());

  return (
    <>
      <SectionHeader title={t('detail.visits')} />
      <Card hasRows={visits.length > 0}>
        {visits.length === 0 && <Text color="muted">{t(`detail.noVisits.${mission.state}`)}</Text>}
        {visits.map((visit) => (
          <PlaceListRow
            key={visit.id}
            place={visit}
            onPress={() => navigation.navigate('PlaceDetail', { placeId: visit.id })}
          />
        ))}
      </Card>
    </>
  );
}
