import { StyleSheet } from 'react-native';
import { AreaTile } from '../../components/areas/AreaOutline.js';
import { AreaStatusBadge } from '../../components/areas/AreaStatusBadge.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import {
  formatAreaLabel,
  formatAreaName,
  formatAreaParents,
} from '../../domain/areas/areaLabels.js';
import { useAreaVisits } from '../../hooks/useAreaVisits.js';
import { FloatingCard } from './FloatingCard.js';

/** The card of a selected area, or of a `landmark` inside it. */
export function AreaCard({ areaCode, landmark, onPress }) {
  const language = useLanguage();
  const { visitCount } = useAreaVisits(areaCode);
  const formatSubtitle = landmark ? formatAreaLabel : formatAreaParents;

  return (
    <FloatingCard hasRows>
      <ListRow
        leading={
          <AreaTile
            areaCode={areaCode}
            size={64}
            color={visitCount > 0 ? 'claimed' : 'borderStrong'}
          />
        }
        title={landmark?.name ?? formatAreaName(areaCode, language)}
        subtitle={formatSubtitle(areaCode, language)}
        hasChevron
        onPress={onPress}
      >
        <AreaStatusBadge areaCode={areaCode} visitCount={visitCount} style={styles.badge} />
      </ListRow>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: SPACING.xs },
});
