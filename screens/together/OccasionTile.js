import { IconTile } from '../../components/base/IconTile.js';

const OCCASION_ICONS = { custom: 'gift', days: 'heart', years: 'sparkles' };

/** The icon of an occasion's `kind`. Takes the other props of IconTile. */
export function OccasionTile({ kind, ...tileProps }) {
  return (
    <IconTile
      icon={OCCASION_ICONS[kind]}
      color={kind === 'custom' ? 'accent' : 'link'}
      {...tileProps}
    />
  );
}
