import { GoogleSignin } from '@react-native-google-signin/google-signin';

export function createIdentityProvider({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    /** Resolves with a Google ID token, or with null when the user cancels. */
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      return response.type === 'success' ? response.data.idToken : null;
    },

    signOut: () => GoogleSignin.signOut(),
  };
}
