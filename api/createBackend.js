import { createAuthApi } from './authApi.js';
import { createDocumentApi } from './documentApi.js';
import { createMembershipApi } from './membershipApi.js';

/** Wraps the Firebase instances of an entry point in the only interface that services call. */
export function createBackend({ auth, firestore, functions }) {
  return {
    ...createAuthApi(auth),
    ...createDocumentApi(firestore),
    ...createMembershipApi(functions),
  };
}
