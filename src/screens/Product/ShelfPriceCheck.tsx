import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import type { LocatedOffer, ProductResponse } from '../../api';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { Section } from '../../components/Section';
import { useComparableOffer } from '../../libs/hooks/useComparableOffer';
import { createStyles, spacing } from '../../libs/theme';
import { formatMiles } from '../../libs/utils/area';
import { formatPrice } from '../../libs/utils/money';
import { createPriceFieldSchema } from '../../libs/utils/priceField';

export function ShelfPriceCheck({ product }: { product: ProductResponse }) {
  const styles = useStyles();
  const { t } = useTranslation('priceCheck');
  const { t: translateCommon } = useTranslation();
  const offer = useComparableOffer(product);
  const [shelfCents, setShelfCents] = useState<number | null>(null);
  const price = createPriceFieldSchema(translateCommon).refine(
    cents => cents !== null && cents > 0,
    translateCommon('priceInput.invalid'),
  );
  const form = useForm({
    resolver: zodResolver(z.object({ price })),
    defaultValues: { price: '' },
  });
  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    setShelfCents(values.price);
  });

  if (!offer) {
    return (
      <Banner
        tone="neutral"
        icon="scale-unbalanced"
        title={t('noComparison')}
        message={t('noComparisonMessage')}
      />
    );
  }
  return (
    <Section title={t('title')}>
      <FormTextField
        control={form.control}
        name="price"
        label={t('field')}
        prefix="$"
        inputMode="decimal"
        autoComplete="off"
        onChange={() => setShelfCents(null)}
        onSubmitEditing={() => submitForm()}
        trailing={
          <View style={styles.submit}>
            <Button
              variant="text"
              label={t('submit')}
              onPress={() => submitForm()}
            />
          </View>
        }
      />
      {shelfCents !== null && <Verdict offer={offer} shelfCents={shelfCents} />}
    </Section>
  );
}

function describeTotal(t: TFunction<'priceCheck'>, offer: LocatedOffer) {
  const price = formatPrice(offer.total_cents);
  if (offer.location) {
    const miles = formatMiles(offer.location.distance_miles);
    return t('saveMessages.local', { price, miles });
  }
  return offer.shipping_cents === null
    ? t('saveMessages.unlistedShipping', { price })
    : t('saveMessages.shipped', { price });
}

interface VerdictProps {
  offer: LocatedOffer;
  shelfCents: number;
}

function Verdict({ offer, shelfCents }: VerdictProps) {
  const { t } = useTranslation('priceCheck');
  const navigation = useNavigation();
  const savingCents = shelfCents - offer.total_cents;
  const store = offer.store.name;
  const price = formatPrice(offer.total_cents);

  if (savingCents <= 0) {
    return (
      <Banner
        tone="success"
        icon="check-circle"
        title={t('buyHere')}
        message={t('buyHereMessage', { price, store })}
      />
    );
  }
  return (
    <>
      <Banner
        icon="tag-arrow-down-outline"
        title={t('save', { price: formatPrice(savingCents), store })}
        message={describeTotal(t, offer)}
      />
      <Button
        icon="cellphone-text"
        label={t('showCashier')}
        onPress={() =>
          navigation.navigate('PriceMatch', { productId: offer.product_id })
        }
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  submit: { paddingRight: spacing.lg },
}));
