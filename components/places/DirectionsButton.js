import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../contexts/AdaptersContext.js';
import { buildDirectionsUrls, MAP_PROVIDERS } from '../../domain/places/directions.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { Button } from '../base/Button.js';
import { OptionSheet } from '../overlays/OptionSheet.js';

const PROVIDER_ICONS = {
  naver: { icon: 'navigate', color: 'success' },
  kakao: { icon: 'location', color: 'star' },
};

/** Opens `destination`, a `{ name, lat, lng, michelinId }`, in the map app that the user chooses. */
export function DirectionsButton({ destination, style }) {
  const { t } = useTranslation();
  const { openUrl } = useAdapters().sharing;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const [openDirections] = useAsyncAction((provider) => {
    const { appUrl, webUrl } = buildDirectionsUrls(provider, destination);
    // appUrl is rejected when the provider's app is not installed.
    return openUrl(appUrl).catch(() => openUrl(webUrl));
  }, 'common:errors.openFailed');

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="navigate-outline"
        label={t('directions.title')}
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('directions.title')}
          subtitle={destination.name}
          options={MAP_PROVIDERS.map((provider) => ({
            value: provider,
            label: t(`directions.${provider}`),
            ...PROVIDER_ICONS[provider],
          }))}
          onSelect={openDirections}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
