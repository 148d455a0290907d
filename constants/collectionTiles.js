/** The IconTile props that stand for each collection. */
export const COLLECTION_TILES = {
  places: { icon: 'location', color: 'link' },
  expenses: { icon: 'wallet', color: 'link' },
  settlements: { icon: 'swap-horizontal', color: 'success' },
  anniversaries: { icon: 'gift', color: 'accent' },
  missions: { icon: 'flag', color: 'link' },
  spins: { icon: 'dice', color: 'link' },
};
