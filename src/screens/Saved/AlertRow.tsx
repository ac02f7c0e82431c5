import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlertRecord, AlertStatus, ProductSummary } from '../../api';
import { Price } from '../../components/Price';
import { ProductImage } from '../../components/ProductImage';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAlertDescription } from '../../libs/hooks/useAlerts';
import { useConditionLabel } from '../../libs/hooks/useConditionLabel';
import { useNow } from '../../libs/hooks/useDevice';
import { createStyles, sizes, spacing } from '../../libs/theme';
import { isAlertEnabled } from '../../libs/utils/alerts';
import { formatPrice } from '../../libs/utils/money';
import { getPriceBeforeShipping } from '../../libs/utils/productSummary';
import { joinDetails, joinLabel } from '../../libs/utils/text';
import { formatExpiry, formatTimeAgo } from '../../libs/utils/time';
import { AlertControls } from './AlertControls';

interface AlertRowProps {
  alert: AlertRecord;
  /** Undefined until the summary of an alert from another device has arrived. */
  product: ProductSummary | undefined;
  /** Undefined until the server has answered for this alert. */
  status: AlertStatus | undefined;
  onEdit: (product: ProductSummary) => void;
}

/** The amount that the alert compares. Without a status, the last known one. */
function getCurrentOffer({ alert, product, status }: AlertRowProps) {
  const comparesTotal = !alert.target_price_cents && !alert.paid_price_cents;
  if (!status && product) {
    return {
      cents: comparesTotal
        ? product.lowest_price_cents
        : getPriceBeforeShipping(product),
      store: product.lowest_store?.name,
      condition: product.lowest_condition,
    };
  }
  const offer = status?.offer ?? null;
  return {
    cents: offer && (comparesTotal ? offer.total_cents : offer.price_cents),
    store: offer?.store_name,
    condition: offer?.condition ?? null,
  };
}

/** The badge already says `paused` and `ended`, and follows unsynced edits. */
function useQuietReason({ alert, status }: AlertRowProps): string | undefined {
  const { t } = useTranslation(['common', 'alerts']);
  const now = useNow();
  const reason = isAlertEnabled(alert, now) ? status?.quiet_reason : null;
  if (!reason || reason === 'paused' || reason === 'ended') {
    return undefined;
  }
  const age = formatTimeAgo(t, alert.last_notified_at ?? now, now);
  return t(`alerts:quiet.${reason}`, { age });
}

export function AlertRow(props: AlertRowProps) {
  const { alert, product, onEdit } = props;
  const styles = useStyles();
  const { t } = useTranslation(['common', 'alerts']);
  const navigation = useNavigation();
  const now = useNow();
  const describeAlert = useAlertDescription();
  const quietReason = useQuietReason(props);
  const { cents, store, condition } = getCurrentOffer(props);
  const source = joinDetails(
    cents === null && t('alerts:list.noPrice'),
    store && t('alerts:list.atStore', { store }),
    useConditionLabel(condition),
  );
  const settings = joinDetails(
    describeAlert(alert),
    t(`alerts:channels.${alert.channel}`),
    alert.new_only && t('alerts:form.newOnly'),
    alert.ends_at && formatExpiry(t, alert.ends_at, now),
  );

  if (!product) {
    return (
      <Skeleton style={[styles.alert, styles.placeholder]}>
        <SkeletonBlock height={sizes.thumbnail} />
      </Skeleton>
    );
  }
  return (
    <View style={styles.alert}>
      <Touchable
        role="button"
        aria-label={joinLabel(
          product.title,
          cents !== null && formatPrice(cents),
          source,
          settings,
          quietReason,
        )}
        onPress={() =>
          navigation.navigate('Product', { productId: product.id })
        }
        style={styles.summary}
      >
        <ProductImage
          url={product.image_url}
          category={product.category}
          size={sizes.thumbnail}
        />
        <View style={styles.details}>
          <Text weight="semibold" numberOfLines={2}>
            {product.title}
          </Text>
          <View style={styles.price}>
            {cents !== null && <Price cents={cents} />}
            <Text variant="footnote" color="textMuted">
              {source}
            </Text>
          </View>
          <Text variant="footnote">{settings}</Text>
          {quietReason && (
            <Text variant="footnote" color="accentText">
              {quietReason}
            </Text>
          )}
        </View>
      </Touchable>
      <AlertControls
        alert={alert}
        title={product.title}
        onEdit={() => onEdit(product)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  alert: {
    paddingTop: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  placeholder: { paddingBottom: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, justifyContent: 'center' },
  price: {
    columnGap: spacing.sm,
    flexDirection: 'row',
    alignItems: 'baseline',
    flexWrap: 'wrap',
  },
}));
