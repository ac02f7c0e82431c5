import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { FormError } from '../../components/FormError';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { usePreference } from '../../libs/hooks/usePreference';
import { createStyles } from '../../libs/theme';
import { useHomeZipForm } from './useHomeZipForm';

export function HomeZipRow() {
  const { t } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="map-marker-outline"
        title={t('zip.title')}
        subtitle={usePreference('home_zip') ?? t('zip.unset')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <HomeZipSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function HomeZipSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation(['account', 'common']);
  const form = useHomeZipForm(onClose);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <BottomSheet
      isVisible
      title={t('zip.title')}
      onClose={() => (form.isDirty ? setIsAsking(true) : onClose())}
      footer={
        <>
          {form.canRemove && (
            <Button
              variant="secondary"
              label={t('zip.remove')}
              onPress={form.removeZip}
            />
          )}
          <Button
            label={t('common:actions.save')}
            isLoading={form.isSubmitting}
            style={styles.button}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Text color="textMuted">{t('zip.message')}</Text>
      <FormTextField
        control={form.control}
        name="zip"
        label={t('zip.field')}
        inputMode="numeric"
        autoComplete="postal-code"
        onSubmitEditing={form.submitForm}
      />
      <FormError message={form.formError} />
      <DiscardDialog
        isVisible={isAsking}
        onConfirm={onClose}
        onCancel={() => setIsAsking(false)}
      />
    </BottomSheet>
  );
}

const useStyles = createStyles(() => ({ button: { flex: 1 } }));
