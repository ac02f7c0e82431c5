import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUser } from '../../libs/hooks/useSession';
import { SwitchRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import type { AlertForm } from './useAlertForm';

/** The channel and "New only". */
export function DeliveryFields({ form }: { form: AlertForm }) {
  const { t } = useTranslation('alerts');
  const email = useUser()?.email ?? '';
  const channels = [
    { value: 'push', label: t('channels.push') },
    { value: 'email', label: t('channels.email') },
    { value: 'both', label: t('form.both'), spokenLabel: t('channels.both') },
  ];
  return (
    <View>
      <Text aria-hidden variant="footnote" weight="semibold">
        {t('form.channel')}
      </Text>
      <Controller
        control={form.control}
        name="channel"
        render={({ field }) => (
          <SegmentedControl
            label={t('form.channel')}
            options={channels}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {form.needsConsent && (
        <Text aria-live="polite" variant="footnote" color="textMuted">
          {t('form.consent', { email })}
        </Text>
      )}
      <Controller
        control={form.control}
        name="newOnly"
        render={({ field }) => (
          <SwitchRow
            title={t('form.newOnly')}
            subtitle={t('form.newOnlyNote')}
            value={field.value}
            onValueChange={field.onChange}
          />
        )}
      />
    </View>
  );
}
