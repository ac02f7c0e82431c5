import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { useScreenTitle } from '../../libs/hooks/useScreenTitle';
import type { StackScreenProps } from '../../types/routes';

const TOPICS = [
  'device',
  'account',
  'location',
  'requests',
  'stores',
  'retention',
] as const;

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>) {
  const { t } = useTranslation(['privacy', 'account']);
  const { configuration, externalApps } = useAdapters();
  const contactEmail = `privacy@${new URL(configuration.publicUrl).hostname}`;
  useScreenTitle(t('title'));
  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      <ScreenContent>
        <Banner
          icon="shield-check-outline"
          tone="success"
          title={t('summary.title')}
          message={t('summary.message')}
        />
        {TOPICS.map(topic => (
          <Section key={topic} title={t(`topics.${topic}.title`)}>
            <Text selectable>{t(`topics.${topic}.text`)}</Text>
          </Section>
        ))}
        <Section title={t('contact.title')}>
          <Text selectable>{t('contact.text')}</Text>
          <View>
            <ListRow
              icon="email-outline"
              title={contactEmail}
              onPress={() => externalApps.openUrl(`mailto:${contactEmail}`)}
            />
            <ListRow
              icon="trash-can-outline"
              title={t('account:deletion.action')}
              onPress={() => navigation.navigate('AccountDeletion')}
            />
          </View>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
