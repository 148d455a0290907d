import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { Notice } from '../../components/base/Notice.js';
import { IconRow } from '../../components/layout/IconRow.js';
import { DELETED_RETENTION_DAYS } from '../../constants/limits.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useShowToast } from '../../contexts/OverlayContext.js';
import { useAccount } from '../../contexts/SessionContext.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';
import { listSoleClaimCodes } from '../../domain/places/placeClaims.js';
import { useAsyncAction, useShowError } from '../../hooks/useAsyncAction.js';
import { useConfirm } from '../../hooks/useConfirm.js';
import { useDeleteRecord } from '../../hooks/useDeleteRecord.js';
import { useClaims } from '../../hooks/useRecords.js';

/** Returns a Notice that names the claims that only `place` holds, or null when it holds none. */
function useClaimLossNotice(place) {
  const { t } = useTranslation('places');
  const language = useLanguage();
  const [dong, region] = listSoleClaimCodes(useClaims(), place).map((areaCode) =>
    formatAreaName(areaCode, language),
  );
  const messageKey = region ? 'claimLoss.dongAndRegion' : 'claimLoss.dong';
  return dong ? <Notice isError icon="flag" message={t(messageKey, { dong, region })} /> : null;
}

function MoveToWishlistRow({ place }) {
  const { t } = useTranslation('places');
  const { updateRecord } = useAccount();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const showError = useShowError();
  const claimLossNotice = useClaimLossNotice(place);
  const setStatus = (status) => updateRecord('places', place.id, { status });

  const [moveToWishlist] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: 'bookmark',
      title: t('move.title'),
      message: t('move.message'),
      confirmLabel: t('move.confirm'),
      children: claimLossNotice,
    });
    if (isConfirmed) {
      await setStatus('wish');
      const undoMove = () => setStatus('visited').catch(showError);
      showToast({
        message: t('move.done'),
        action: { label: t('common:actions.undo'), onPress: undoMove },
      });
    }
  });

  return (
    <IconRow icon="bookmark" hasChevron={false} title={t('move.action')} onPress={moveToWishlist} />
  );
}

function DeleteRow({ place, venue }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const requestDelete = useDeleteRecord('places');
  const claimLossNotice = useClaimLossNotice(place);
  const hasOtherVisits = venue.visits.some(({ id }) => id !== place.id);

  function deletePlace() {
    requestDelete(place.id, {
      title: t(`delete.titles.${place.status}`),
      message: t(hasOtherVisits ? 'delete.otherVisitsMessage' : 'delete.message', {
        name: place.name,
        dayCount: DELETED_RETENTION_DAYS,
      }),
      children: claimLossNotice,
      deletedMessage: t('delete.done', { name: place.name }),
      onDeleted: navigation.goBack,
    });
  }

  return (
    <IconRow
      icon="trash"
      color="danger"
      hasChevron={false}
      title={t('common:actions.delete')}
      titleColor="danger"
      onPress={deletePlace}
    />
  );
}

export function PlaceActionsCard({ place, venue }) {
  return (
    <Card hasRows>
      {!venue.wish && <MoveToWishlistRow place={place} />}
      <DeleteRow place={place} venue={venue} />
    </Card>
  );
}
