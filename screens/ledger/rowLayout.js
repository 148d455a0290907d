import { SPACING } from '../../constants/theme.js';

export const ROW_ICON_SIZE = 36;
/** The distance from the left edge of a ledger row to its title. */
export const ROW_TEXT_INSET = ROW_ICON_SIZE + SPACING.md;
