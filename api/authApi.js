import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
} from 'firebase/auth';

export function createAuthApi(auth) {
  return {
    signInWithIdToken: (idToken) =>
      signInWithCredential(auth, GoogleAuthProvider.credential(idToken)),

    signOut: () => signOut(auth),

    /** Calls `onUser` with `{ userId, displayName }`, or with null while nobody is signed in. */
    subscribeToUser: (onUser) =>
      onAuthStateChanged(auth, (user) =>
        onUser(user && { userId: user.uid, displayName: user.displayName ?? '' }),
      ),
  };
}
