import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card.js';
import { Icon } from '../../components/base/Icon.js';
import { Avatar } from '../../components/couple/Avatar.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { useCouple, useMember } from '../../hooks/useCouple.js';
import { InvitePartnerCard } from './InvitePartnerCard.js';

function PartnerCard({ partnerId }) {
  const { t } = useTranslation('pairing');
  const { nickname } = useMember(partnerId);

  return (
    <Card hasRows>
      <ListRow
        leading={<Avatar userId={partnerId} size={40} />}
        title={nickname}
        subtitle={t('partner.description')}
        trailing={<Icon name="heart" color="accent" />}
      />
    </Card>
  );
}

/** The Partner section of Settings. */
export function PartnerSettings() {
  const { t } = useTranslation('pairing');
  const { partnerId } = useCouple();

  return (
    <>
      <SectionHeader title={t('partner.section')} />
      {partnerId ? <PartnerCard partnerId={partnerId} /> : <InvitePartnerCard />}
    </>
  );
}
