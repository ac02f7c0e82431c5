import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useErrorMessage } from '../../libs/hooks/useErrorMessage';
import { createStyles, spacing } from '../../libs/theme';
import { isValidBarcode } from '../../libs/utils/barcodes';
import { getErrorCode } from '../../services/http.service';
import { Banner } from '../Banner';
import { Button, type ButtonProps } from '../Button';
import { FormTextField } from '../FormTextField';
import { Text } from '../Text';
import { TextField } from '../TextField';

const MAX_QUERY_LENGTH = 300;

function ButtonRow(props: { primary: ButtonProps; secondary?: ButtonProps }) {
  const styles = useStyles();
  return (
    <View style={styles.buttons}>
      {props.secondary && (
        <Button {...props.secondary} variant="secondary" style={styles.fill} />
      )}
      <Button {...props.primary} style={styles.fill} />
    </View>
  );
}

interface CodeFormProps {
  /** Receives only a valid code. */
  onSubmit: (code: string) => void;
  /** Undefined when there is no camera to return to. */
  onCancel?: () => void;
}

export function CodeForm({ onSubmit, onCancel }: CodeFormProps) {
  const { t } = useTranslation(['scanner', 'common']);
  const form = useForm({ defaultValues: { code: '' } });
  const submitForm = form.handleSubmit(({ code }) => {
    if (isValidBarcode(code)) {
      Keyboard.dismiss();
      onSubmit(code.trim());
    } else {
      form.setError('code', { message: t('invalidTitle') });
    }
  });
  return (
    <>
      <FormTextField
        control={form.control}
        name="code"
        label={t('form.label')}
        hint={t('form.hint')}
        autoFocus={onCancel !== undefined}
        autoComplete="off"
        inputMode="numeric"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <ButtonRow
        primary={{ label: t('form.submit'), onPress: () => submitForm() }}
        secondary={
          onCancel && { label: t('common:actions.cancel'), onPress: onCancel }
        }
      />
    </>
  );
}

interface NotFoundFormProps {
  initialQuery: string;
  resetAction: ButtonProps;
  onSearch: (query: string) => void;
}

export function NotFoundForm({
  initialQuery,
  resetAction,
  onSearch,
}: NotFoundFormProps) {
  const { t } = useTranslation(['scanner', 'catalog']);
  const [query, setQuery] = useState(initialQuery.slice(0, MAX_QUERY_LENGTH));
  const submitQuery = () => onSearch(query.trim());
  return (
    <>
      <View aria-live="polite">
        <Text role="heading" variant="title" weight="bold">
          {t('notFound.title')}
        </Text>
        <Text color="textMuted">{t('notFound.message')}</Text>
      </View>
      <TextField
        label={t('catalog:searchPlaceholder')}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQuery}
        onSubmitEditing={submitQuery}
      />
      <ButtonRow
        primary={{ label: t('notFound.search'), onPress: submitQuery }}
        secondary={resetAction}
      />
    </>
  );
}

interface LookupFailureProps {
  code: string;
  error: unknown;
  resetAction: ButtonProps;
  onRetry: () => void;
}

export function LookupFailure({
  code,
  error,
  resetAction,
  onRetry,
}: LookupFailureProps) {
  const { t } = useTranslation(['scanner', 'common']);
  const getErrorMessage = useErrorMessage();
  return (
    <>
      {getErrorCode(error) === 'offline' ? (
        <Banner
          icon="cloud-off-outline"
          title={t('common:states.offlineTitle')}
          message={t('failure.offlineMessage')}
        />
      ) : (
        <Banner
          icon="alert-circle-outline"
          title={t('failure.title')}
          message={getErrorMessage(error)}
        />
      )}
      <Text weight="semibold" numberOfLines={2} selectable>
        {t('failure.code', { code })}
      </Text>
      <ButtonRow
        primary={{ label: t('common:actions.retry'), onPress: onRetry }}
        secondary={resetAction}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Two buttons share the row evenly; with large text each takes its own.
  fill: { flexGrow: 1, minWidth: '47%' },
}));
