import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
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
        <ListRow
          icon="trash-can-outline"
          title={t('account:deletion.action')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ScreenContent>
    </Screen>
  );
}
