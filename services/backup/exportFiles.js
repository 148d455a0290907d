import { COLLECTIONS } from '../../constants/records.js';
import { serializeBackup } from '../../domain/backup/backupFile.js';
import { toCalendarDate } from '../../utils/calendarDate.js';
import { selectCouple, selectRecords, selectUser } from '../account/selectors.js';
import { formatExpensesCsv, formatPlacesCsv } from './csvExports.js';

function formatBackup({ state, nowMs }) {
  const { startDate, memberIds } = selectCouple(state);
  const members = memberIds.map((id) => ({ id, nickname: selectUser(state, id)?.nickname }));
  const records = Object.fromEntries(COLLECTIONS.map((name) => [name, selectRecords(state, name)]));
  return serializeBackup({ exportedAt: nowMs, couple: { startDate, members }, records });
}

const FILE_KINDS = {
  backup: { extension: 'json', mimeType: 'application/json', formatContents: formatBackup },
  places: { extension: 'csv', mimeType: 'text/csv', formatContents: formatPlacesCsv },
  expenses: { extension: 'csv', mimeType: 'text/csv', formatContents: formatExpensesCsv },
};

/** Returns `{ fileName, mimeType, contents }`. `kind` is `backup`, `places` or `expenses`. */
export function buildExportFile(kind, { state, nowMs, translator }) {
  const { extension, mimeType, formatContents } = FILE_KINDS[kind];
  return {
    fileName: `duri-${kind}-${toCalendarDate(nowMs)}.${extension}`,
    mimeType,
    contents: formatContents({ state, nowMs, translator }),
  };
}
