import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getZipCode } from '../../api';
import { useApiClient, useStores } from '../../libs/hooks/useDependencies';
import { useFormSubmit } from '../../libs/hooks/useFormSubmit';
import { usePreference } from '../../libs/hooks/usePreference';
import { createZipFieldSchema } from '../../libs/utils/zipField';

/** Centers the area on a ZIP code once the server has located it. */
export function useZipForm(onChosen?: () => void) {
  const { t } = useTranslation('account');
  const client = useApiClient();
  const areaStore = useStores().area;
  const homeZip = usePreference('home_zip');
  const form = useForm({
    resolver: zodResolver(z.object({ zip: createZipFieldSchema(t) })),
    defaultValues: { zip: areaStore.getState().chosenZip ?? homeZip ?? '' },
  });
  const submission = useFormSubmit(form, async ({ zip }) => {
    await getZipCode({ client, path: { zip_code: zip } });
    areaStore.setState({ chosenZip: zip });
    onChosen?.();
  });
  return { ...submission, control: form.control };
}
