import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/base/Button.js';
import { Text } from '../../components/base/Text.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollContent } from '../../components/layout/ScrollContent.js';
import { SectionHeader } from '../../components/layout/SectionHeader.js';
import { SPACING } from '../../constants/theme.js';
import { listDongCodes } from '../../domain/areas/areaCatalog.js';
import { groupDigits } from '../../utils/currency.js';
import { RegionChips } from './RegionChips.js';
import { ResultActions } from './ResultActions.js';
import { RESULT_SUMMARY_HEIGHT, ResultCard } from './ResultCard.js';
import { ResultSuggestions } from './ResultSuggestions.js';
import { SpinRow } from './SpinRow.js';
import { useRoulette } from './useRoulette.js';
import { useSpinSheets } from './useSpinSheets.js';
import { Wheel } from './Wheel.js';

function RouletteHeader({ regionCode, onOpenHistory }) {
  const { t } = useTranslation('roulette');
  return (
    <Header
      exit="back"
      title={t('title')}
      subtitle={t('subtitle', { dongCount: groupDigits(listDongCodes(regionCode ?? '').length) })}
      actions={[{ icon: 'time-outline', label: t('history.title'), onPress: onOpenHistory }]}
    />
  );
}

/** On a short screen the result appears below the viewport, so this scrolls its name into view. */
function useResultScrolling() {
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(0);

  function handleViewportLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
  }

  function handleResultLayout({ nativeEvent }) {
    const overflow =
      nativeEvent.layout.y + RESULT_SUMMARY_HEIGHT * fontScale - viewportHeightRef.current;
    if (overflow > 0) {
      scrollRef.current.scrollTo({ y: overflow });
    }
  }

  return { scrollRef, handleViewportLayout, handleResultLayout };
}

export function RouletteScreen({ navigation }) {
  const { t } = useTranslation('roulette');
  const roulette = useRoulette();
  const { regionCode, result, previousSpin, isSpinning, spinWheel } = roulette;
  const { openSpin, saveSpin, sheets } = useSpinSheets();
  const { scrollRef, handleViewportLayout, handleResultLayout } = useResultScrolling();
  const openHistory = () => navigation.navigate('SpinHistory');

  const footer = result ? (
    <ResultActions dongCode={result.dongCode} onSpin={spinWheel} onSave={() => saveSpin(result)} />
  ) : (
    <Button icon="dice" label={t('spin')} isLoading={isSpinning} onPress={spinWheel} />
  );

  return (
    <Screen
      header={<RouletteHeader regionCode={regionCode} onOpenHistory={openHistory} />}
      footer={footer}
    >
      <ScrollContent ref={scrollRef} onLayout={handleViewportLayout}>
        <View style={styles.controls}>
          <RegionChips
            regionCode={regionCode}
            disabled={isSpinning}
            onChange={roulette.selectRegion}
          />
          <Wheel
            dongCodes={roulette.dongCodes}
            rotation={roulette.rotation}
            isSpinning={isSpinning}
            onSpin={spinWheel}
          />
        </View>
        {result ? (
          <>
            <ResultCard dongCode={result.dongCode} onLayout={handleResultLayout} />
            <ResultSuggestions dongCode={result.dongCode} />
          </>
        ) : (
          <Text color="muted" isCentered>
            {t(isSpinning ? 'spinning' : 'hint')}
          </Text>
        )}
        {previousSpin && !result && !isSpinning && (
          <>
            <SectionHeader title={t('history.latest')} />
            <SpinRow spin={previousSpin} onOpen={openSpin} onSave={saveSpin} />
          </>
        )}
      </ScrollContent>
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xl, marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
