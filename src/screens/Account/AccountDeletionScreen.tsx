import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useScreenTitle } from '../../libs/hooks/useScreenTitle';
import { useUser } from '../../libs/hooks/useSession';
import type { StackScreenProps } from '../../types/routes';
import { DeletionControl } from './SessionRows';

/** The app stores' listings link here, so that deletion needs no installed app. */
export function AccountDeletionScreen({
  navigation,
}: StackScreenProps<'AccountDeletion'>) {
  const { t } = useTranslation(['privacy', 'account', 'authentication']);
  const user = useUser();
  const title = t('account:deletion.action');
  useScreenTitle(title);
  return (
    <Screen>
      <ScreenHeader title={title} left={<BackButton />} />
      <ScreenContent>
        <Banner
          icon="alert-outline"
          tone="danger"
          title={t('deletion.warning')}
          message={t('deletion.message')}
        />
        {user ? (
          <>
            <Text>{t('deletion.signedInAs', { email: user.email })}</Text>
            <DeletionControl variant="button" email={user.email} />
          </>
        ) : (
          <>
            <Text>{t('deletion.signInPrompt')}</Text>
            <Button
              label={t('authentication:login.submit')}
              onPress={() => navigation.navigate('Login')}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
