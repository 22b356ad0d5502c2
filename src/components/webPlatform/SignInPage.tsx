import { openURL } from 'expo-linking';
import { usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignInForm } from '@/components/account/useSignInForm';
import {
  Button,
  Card,
  Column,
  Cover,
  Ground,
  Heading,
  LeafMark,
  Screen,
  Text,
  Title,
  type ButtonProps,
} from '@/components/ui';
import type { WebPlatformRuntime } from '@/runtime/webPlatform';
import { size, space, useTheme } from '@/theme';

import { hrefOf } from './pages';
import { useSignOut } from './useSignOut';

interface Props {
  platform: WebPlatformRuntime;
  email?: string;
}

function Entrance({ platform, email, greeting, wayOut }: Props & { greeting: string; wayOut: ButtonProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, form, codeSheet } = useSignInForm({ email, onSignedIn: platform.signIn });
  return (
    <Screen>
      <Column style={styles.middle}>
        <View style={styles.greeting}>
          <LeafMark size={size.row} />
          <Title centered>{t('onboarding.webPlatform')}</Title>
          <Text align="center">{greeting}</Text>
        </View>
        <Card taped style={{ backgroundColor: colors.paper }}>
          <Heading preset="heading" tone="ink">
            {title}
          </Heading>
          {form}
        </Card>
        <Button tone="quiet" {...wayOut} />
      </Column>
      {codeSheet}
    </Screen>
  );
}

export function SignInPage(props: Props) {
  const { t } = useTranslation();
  const invited = usePathname() === hrefOf('people');
  // With a page load, so that the browser's Back does not return here with the database open.
  const talk = () => openURL('/');
  return (
    <Entrance
      {...props}
      greeting={invited ? t('webPlatform.greetingInvited') : t('webPlatform.greeting')}
      wayOut={{ role: 'link', icon: 'keyboardTab', label: t('webPlatform.talkHere'), onSelect: talk }}
    />
  );
}

/** Hides the account after a 401. Its screens stay mounted underneath, with all that was typed. */
export function SignInAgain(props: Props) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Cover label={t('account.ways.signIn')} onClose={() => undefined}>
      <Ground />
      <Entrance {...props} greeting={t('webPlatform.signInAgain')} wayOut={signOut} />
    </Cover>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.dialog,
  },
  greeting: { alignItems: 'center', gap: space.xs, marginBottom: space.md },
});
