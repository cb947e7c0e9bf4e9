export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
  region: string;
}

/** The Firebase project's settings, or the names of those that the build was not given. */
export function readEnvironment(): { settings: FirebaseSettings | null; missing: string[] } {
  // Expo inlines only variables that are spelled out in full.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FIREBASE_REGION: process.env.EXPO_PUBLIC_FIREBASE_REGION,
  };
  const [apiKey, projectId, appId, region] = Object.values(variables);

  return {
    settings: apiKey && projectId && appId && region ? { apiKey, projectId, appId, region } : null,
    missing: Object.entries(variables).flatMap(([name, value]) => (value ? [] : [name])),
  };
}

/** Where the web app is hosted, if it is. Shared links then open for people who have not installed the app. */
export const webAddress: string | undefined = process.env.EXPO_PUBLIC_WEB_ADDRESS || undefined;
