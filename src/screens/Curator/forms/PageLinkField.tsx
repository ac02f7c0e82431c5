import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { readProductPage, type ProductPageResponse } from '../../../api';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useErrorMessage } from '../../../libs/hooks/useErrorMessage';
import { createStyles, spacing } from '../../../libs/theme';
import { getErrorCode, getErrorStatus } from '../../../services/http.service';
import { UrlField, type FieldProps } from './fields';

const WEB_ADDRESS = /^\s*https?:\/\/\S+\.\S+\s*$/i;

interface PageLinkFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps<Values, Output, string> {
  /** A pasted link fills a blank form at once. Replacing typed values takes the button. */
  isFormBlank: () => boolean;
  /** Fills the form, and returns what the curator still has to check. */
  onPageRead: (page: ProductPageResponse) => string;
}

/** A product page's address, with a button that fills the form from that page. */
export function PageLinkField<Values extends FieldValues, Output>({
  isFormBlank,
  onPageRead,
  ...props
}: PageLinkFieldProps<Values, Output>) {
  const styles = useStyles();
  const { t } = useTranslation(['curator', 'sources']);
  const client = useApiClient();
  const getErrorMessage = useErrorMessage();
  const url: string = useWatch({ control: props.control, name: props.name });
  const pageRead = useMutation({
    mutationFn: async () =>
      onPageRead((await readProductPage({ client, body: { url } })).data),
  });
  const readPage = () => {
    if (url.trim() !== '') {
      Keyboard.dismiss();
      pageRead.mutate();
    }
  };
  const previousUrl = useRef(url);
  const handleUrlChange = useEffectEvent((newUrl: string) => {
    const isPasted = previousUrl.current === '' && WEB_ADDRESS.test(newUrl);
    previousUrl.current = newUrl;
    if (isPasted && isFormBlank()) {
      readPage();
    }
  });
  useEffect(() => handleUrlChange(url), [url]);
  // With a response, `timeout` is the store's and not Lowtag's.
  const describeError = (error: unknown) =>
    getErrorStatus(error) === undefined
      ? getErrorMessage(error)
      : t(`sources:failures.${getErrorCode(error)}`, {
          defaultValue: getErrorMessage(error),
        });
  return (
    <View style={styles.field}>
      <UrlField
        {...props}
        placeholder={t('page.placeholder')}
        enterKeyHint="go"
        onSubmitEditing={readPage}
        trailing={
          <Button
            variant="text"
            icon="auto-fix"
            label={t('page.fill')}
            disabled={url.trim() === ''}
            isLoading={pageRead.isPending}
            style={styles.button}
            onPress={readPage}
          />
        }
      />
      {pageRead.isError && (
        <FormError message={describeError(pageRead.error)} />
      )}
      {pageRead.isSuccess && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          title={t('page.filled')}
          message={pageRead.data}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  field: { gap: spacing.sm },
  button: { paddingRight: spacing.md },
}));
