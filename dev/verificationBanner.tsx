import { applyActionCode, type Auth } from 'firebase/auth';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@fifthset/frontend/src/components/ui';
import { colors, corners, sizes, spacing } from '@fifthset/frontend/src/constants/theme';
import { PROJECT, urlOf, type Site } from '../test/emulator/site';

const POLL_MS = 1500;

interface SentCode {
  email: string;
  oobCode: string;
  requestType: string;
}

async function unopenedCode({ currentUser }: Auth, site: Site): Promise<string | undefined> {
  if (!currentUser || currentUser.emailVerified) return undefined;

  const response = await fetch(`${urlOf(site, 'auth')}/emulator/v1/projects/${PROJECT.projectId}/oobCodes`);
  const { oobCodes } = (await response.json()) as { oobCodes: SentCode[] };
  return oobCodes.find(({ email, requestType }) => requestType === 'VERIFY_EMAIL' && email === currentUser.email)
    ?.oobCode;
}

/** The Auth emulator sends no e-mail. This shows the signed-in user's verification link over the app instead. */
export function withVerificationBanner(App: ComponentType, auth: Auth, site: Site): ComponentType {
  function Banner(): ReactNode {
    const [code, setCode] = useState<string>();

    useEffect(() => {
      // An emulator that can't be reached has no link to offer.
      const timer = setInterval(() => unopenedCode(auth, site).then(setCode, () => setCode(undefined)), POLL_MS);
      return () => clearInterval(timer);
    }, []);

    if (!code) return null;
    const open = (): void => {
      setCode(undefined);
      applyActionCode(auth, code).catch(console.warn);
    };
    return (
      <View style={styles.banner}>
        <Notice
          tone="info"
          icon="mail-unread-outline"
          text="Dev inbox"
          detail="Verify your e-mail"
          action={{ label: 'Open link', onPress: open }}
        />
      </View>
    );
  }

  return function AppWithBanner(): ReactNode {
    return (
      <>
        <App />
        <Banner />
      </>
    );
  };
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 2 * sizes.tabBar,
    borderRadius: corners.control,
    backgroundColor: colors.card,
  },
});
