export { createCouple } from './createCouple.js';
export { deleteAccount } from './deleteAccount.js';
export { joinCouple } from './joinCouple.js';
export { purgeDeletedData } from './purgeDeletedData.js';
export { unpair } from './unpair.js';
