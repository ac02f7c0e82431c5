import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { PrivacyLink } from '../../components/PrivacyLink';
import { PushPermissionRow } from '../../components/PushPermissionRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SessionExpiryBanner } from '../../components/SessionExpiryBanner';
import { Text } from '../../components/Text';
import { useUser } from '../../libs/hooks/useSession';
import { APP_VERSION } from '../../libs/utils/version';
import { GuestCard, UserCard } from './AccountCards';
import { AppearanceControl } from './AppearanceControl';
import { CategoriesRow } from './CategoriesRow';
import { CuratorRow } from './CuratorRow';
import { EmailAlertsRow } from './EmailAlertsRow';
import { HomeZipRow } from './HomeZipRow';
import { DeletionControl, PasswordRow, SignOutRow } from './SessionRows';
import { StoresRow } from './StoresRow';

/** Each row holds its own state and its own sheet or dialog. */
export function AccountScreen() {
  const { t } = useTranslation('account');
  const user = useUser();
  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      <ScreenContent>
        <SessionExpiryBanner />
        {user ? <UserCard user={user} /> : <GuestCard />}
        {user?.role === 'curator' && <CuratorRow />}
        <Section title={t('sections.shopping')}>
          <View>
            <CategoriesRow />
            <StoresRow />
            <HomeZipRow />
          </View>
        </Section>
        <Section title={t('sections.alerts')}>
          <View>
            <PushPermissionRow />
            <EmailAlertsRow />
          </View>
        </Section>
        <Section title={t('sections.appearance')}>
          <AppearanceControl />
        </Section>
        {user && (
          <Section title={t('sections.security')}>
            <View>
              <PasswordRow />
              <SignOutRow />
              <DeletionControl variant="row" email={user.email} />
            </View>
          </Section>
        )}
        <PrivacyLink />
        <Text variant="footnote" color="textMuted" align="center">
          {t('version', { version: APP_VERSION })}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
