import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/base/Button.js';
import { DirectionsButton } from '../../components/places/DirectionsButton.js';
import { MichelinListRow } from '../../components/places/MichelinListRow.js';
import { SPACING } from '../../constants/theme.js';
import { useLanguage } from '../../contexts/LanguageContext.js';
import { formatAreaLabel } from '../../domain/areas/areaLabels.js';
import { getPinName } from '../../domain/map/pins.js';
import { getEntryDongCode } from '../../domain/michelin/michelinEntries.js';
import { useAddEntryWish } from '../../hooks/useMichelin.js';
import { FloatingCard } from './FloatingCard.js';
import { VenueSummary } from './VenueSummary.js';

function CardButton(props) {
  return <Button isCompact style={styles.button} {...props} />;
}

function EntrySummary({ entry }) {
  const navigation = useNavigation();
  return (
    <MichelinListRow
      entry={entry}
      subtitle={formatAreaLabel(getEntryDongCode(entry), useLanguage())}
      onPress={() => navigation.navigate('MichelinEntry', { michelinId: entry.id })}
    />
  );
}

function LogVisitButton({ place }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const [mode, icon] =
    place.status === 'wish' ? ['markVisited', 'checkmark-circle'] : ['visitAgain', 'repeat'];
  return (
    <CardButton
      icon={icon}
      label={t(`detail.${mode}`)}
      onPress={() => navigation.navigate('PlaceForm', { placeId: place.id, mode })}
    />
  );
}

function AddWishButton({ entry }) {
  const { t } = useTranslation('michelin');
  const addEntryWish = useAddEntryWish();
  return (
    <CardButton icon="bookmark-outline" label={t('wish.add')} onPress={() => addEntryWish(entry)} />
  );
}

/** The card of a selected pin: a venue, a Michelin entry, or a venue with both verdicts. */
export function PinCard({ pin }) {
  const { venue, entry, lat, lng } = pin;
  const name = getPinName(pin, useLanguage());

  return (
    <Animated.View entering={FadeIn.duration(160)}>
      <FloatingCard style={styles.card}>
        {venue ? <VenueSummary venue={venue} entry={entry} /> : <EntrySummary entry={entry} />}
        <View style={styles.buttons}>
          {venue ? <LogVisitButton place={venue.place} /> : <AddWishButton entry={entry} />}
          <DirectionsButton
            destination={{ name, lat, lng, michelinId: entry?.id }}
            style={styles.button}
          />
        </View>
      </FloatingCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: 10 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
