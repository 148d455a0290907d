import { PartnerChangeObserver } from './PartnerChangeObserver.js';

// navigation/AccountStack.js declares the Pairing screen, which also exists without a couple.
export const observers = [PartnerChangeObserver];
