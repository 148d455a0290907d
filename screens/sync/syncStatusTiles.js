/** The IconTile props for each status that useSyncSummary returns. */
export const SYNC_STATUS_TILES = {
  failed: { icon: 'alert-circle', color: 'danger' },
  pending: { icon: 'cloud-upload', color: 'link' },
  offline: { icon: 'cloud-offline', color: 'muted' },
  downloading: { icon: 'cloud-download', color: 'link' },
  synced: { icon: 'cloud-done', color: 'success' },
};
