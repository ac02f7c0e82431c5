import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertPreview, ProductSummary } from '../../api';
import { useAlertDescription } from '../../libs/hooks/useAlerts';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { formatPrice } from '../../libs/utils/money';
import { joinLabel } from '../../libs/utils/text';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { DiscardDialog } from '../DiscardDialog';
import { EmailConfirmationSheet } from '../EmailConfirmationSheet';
import { FormError } from '../FormError';
import { ProductImage } from '../ProductImage';
import { Text } from '../Text';
import { PaidPriceFields, TargetFields } from './ConditionFields';
import { DeliveryFields } from './DeliveryFields';
import { useAlertForm, type AlertFormOptions } from './useAlertForm';

/** Creates or edits a product's alert, for a signed-in user. Mount it to open it. */
export function AlertSheet(options: AlertFormOptions) {
  const styles = useStyles();
  const { t } = useTranslation('alerts');
  const describeAlert = useAlertDescription();
  const form = useAlertForm(options);
  const isWatch = form.values.mode === 'paid';
  const alertTitle = t(form.isEditing ? 'form.editTitle' : 'create');
  const submitLabel = t(options.isNewWatch ? 'watch.submit' : 'form.submit');

  return (
    <BottomSheet
      isVisible
      title={isWatch ? t('watch.title') : alertTitle}
      onClose={form.requestClose}
      footer={
        <Button
          label={form.needsConsent ? t('form.submitWithConsent') : submitLabel}
          disabled={!form.canSubmit}
          isLoading={form.isSubmitting}
          onPress={() => form.submitForm()}
          style={styles.fill}
        />
      }
    >
      <ProductHeader product={options.product} preview={form.preview.data} />
      <FormError message={form.formError} />
      {isWatch ? <PaidPriceFields form={form} /> : <TargetFields form={form} />}
      <DeliveryFields form={form} />
      <EmailConfirmationSheet {...form.emailConfirmation} />
      <DiscardDialog
        isVisible={form.dialog === 'discard'}
        onConfirm={options.onClose}
        onCancel={form.closeDialog}
      />
      {form.replacedAlert && (
        <ConfirmDialog
          isVisible={form.dialog === 'replace'}
          title={t('watch.replaceTitle')}
          message={t('watch.replaceMessage', {
            alert: describeAlert(form.replacedAlert),
          })}
          confirmLabel={t('watch.replace')}
          cancelLabel={t('watch.keep')}
          onConfirm={form.confirmReplacement}
          onCancel={options.onClose}
        />
      )}
    </BottomSheet>
  );
}

interface ProductHeaderProps {
  product: ProductSummary;
  preview: AlertPreview | undefined;
}

function ProductHeader({ product, preview }: ProductHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('alerts');
  const excludedStores = joinLabel(...(preview?.excluded_store_names ?? []));
  return (
    <View style={styles.product}>
      <ProductImage
        url={product.image_url}
        category={product.category}
        size={sizes.row}
      />
      <View style={styles.fill}>
        <Text weight="semibold" numberOfLines={1}>
          {product.title}
        </Text>
        {preview?.offer && (
          <Text variant="footnote" color="textMuted">
            {t('form.priceNow', {
              price: formatPrice(preview.offer.price_cents),
              store: preview.offer.store_name,
            })}
          </Text>
        )}
        {excludedStores !== '' && (
          <Text variant="footnote" color="accentText">
            {t('form.excluded', { stores: excludedStores })}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  product: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
}));
