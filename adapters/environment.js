// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each name is spelled out.
const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
};

/** Returns the settings of the hosted services. Throws an error that names every missing variable. */
export function readServiceSettings() {
  const missingNames = Object.keys(VARIABLES).filter((name) => !VARIABLES[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `environment variables are not set: ${missingNames.join(', ')}; see .env.example`,
    );
  }
  return {
    firebase: {
      apiKey: VARIABLES.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: VARIABLES.EXPO_PUBLIC_FIREBASE_APP_ID,
      projectId: VARIABLES.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    googleSignIn: {
      iosClientId: VARIABLES.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      webClientId: VARIABLES.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    },
    sentryDsn: VARIABLES.EXPO_PUBLIC_SENTRY_DSN,
  };
}
