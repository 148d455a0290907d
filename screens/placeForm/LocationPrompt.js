import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AreaTile } from '../../components/areas/AreaOutline.js';
import { Button } from '../../components/base/Button.js';
import { Card } from '../../components/base/Card.js';
import { IconTile } from '../../components/base/IconTile.js';
import { FieldError } from '../../components/forms/FieldError.js';
import { ListRow } from '../../components/layout/ListRow.js';
import { LocationProblemNotice } from '../../components/places/LocationProblemNotice.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatAreaName } from '../../domain/areas/areaLabels.js';
import { resolveArea } from '../../domain/areas/resolveArea.js';

function SourceButton(props) {
  return <Button variant="secondary" isCompact style={styles.action} {...props} />;
}

/** Offers every way to a location while the form has none, or only the dong of a wish area. */
export function LocationPrompt({ locationField }) {
  const { t } = useTranslation('placeForm');
  const language = useLanguage();
  const { colors } = useTheme();
  const { location, error, isLocating, problem, locate, openPicker } = locationField;
  const wishDongCode = location && resolveArea(location).dongCode;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={wishDongCode ? <AreaTile areaCode={wishDongCode} /> : <IconTile icon="location" />}
        title={
          wishDongCode
            ? t('location.wishAreaPrompt', { area: formatAreaName(wishDongCode, language) })
            : t('location.prompt')
        }
        subtitle={t(isLocating ? 'location.locating' : 'location.promptHint')}
        trailing={isLocating && <ActivityIndicator aria-hidden color={colors.link} />}
      />
      <FieldError error={error} />
      <LocationProblemNotice problem={problem} onRetry={locate} />
      <View style={styles.actions}>
        <SourceButton
          icon="search"
          label={t('common:actions.search')}
          onPress={() => openPicker({ startsWithSearch: true })}
        />
        <SourceButton
          icon="pin"
          label={t('location.dropPin')}
          onPress={() => openPicker({ startsWithSearch: false })}
        />
        {!isLocating && !problem && (
          <SourceButton icon="locate" label={t('location.useCurrent')} onPress={locate} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
