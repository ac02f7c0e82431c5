import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getZipCode } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useFormSubmit } from '../../libs/hooks/useFormSubmit';
import { usePreference } from '../../libs/hooks/usePreference';
import { useSavePreference } from '../../libs/hooks/useSavePreference';
import { useToast } from '../../libs/hooks/useToast';
import { createZipFieldSchema } from '../../libs/utils/zipField';
import { getErrorStatus } from '../../services/http.service';

export function useHomeZipForm(onDone: () => void) {
  const { t } = useTranslation('account');
  const client = useApiClient();
  const homeZip = usePreference('home_zip');
  const savePreference = useSavePreference();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(z.object({ zip: createZipFieldSchema(t) })),
    defaultValues: { zip: homeZip ?? '' },
  });

  /** Returns null without a response, so that the code can be saved offline. */
  const findLocation = async (zip: string) => {
    try {
      return (await getZipCode({ client, path: { zip_code: zip } })).data;
    } catch (error) {
      if (getErrorStatus(error) === undefined) {
        return null;
      }
      throw error;
    }
  };

  const submission = useFormSubmit(form, async ({ zip }) => {
    const location = await findLocation(zip);
    if (location) {
      showToast({ message: t('zip.saved', { ...location }) });
    }
    await savePreference('home_zip', zip);
    onDone();
  });

  return {
    ...submission,
    control: form.control,
    isDirty: form.formState.isDirty,
    canRemove: homeZip !== null,
    async removeZip() {
      await savePreference('home_zip', null);
      onDone();
    },
  };
}
