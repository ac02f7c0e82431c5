import { useTranslation } from 'react-i18next';

import type { CouponResponse } from '../../api';
import { useDirections } from '../../libs/hooks/useDirections';
import { createStyles } from '../../libs/theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { GoToStoreButton } from '../GoToStore/GoToStoreButton';
import { CouponTicket } from './CouponTicket';
import { usePrintCoupon } from './usePrintCoupon';

interface CouponSheetProps {
  coupon: CouponResponse;
  onClose: () => void;
}

export function CouponSheet({ coupon, onClose }: CouponSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation(['coupons', 'local']);
  const openDirections = useDirections();
  const { printCoupon, isPrinting } = usePrintCoupon(coupon);
  const { store, location } = coupon;
  return (
    <BottomSheet
      isVisible
      title={store.name}
      onClose={onClose}
      footer={
        <>
          {location && (
            <Button
              variant="secondary"
              label={t('local:directions')}
              onPress={() => openDirections(store, location)}
              style={styles.button}
            />
          )}
          {coupon.printable && (
            <Button
              icon="printer-outline"
              label={t('sheet.print')}
              isLoading={isPrinting}
              onPress={printCoupon}
              style={styles.button}
            />
          )}
          {!coupon.local && (
            <GoToStoreButton
              destination={{
                store,
                url: store.website_url,
                coupon_code: coupon.code,
              }}
              variant={coupon.printable ? 'secondary' : 'primary'}
              onLeave={onClose}
            />
          )}
        </>
      }
    >
      <CouponTicket coupon={coupon} />
    </BottomSheet>
  );
}

const useStyles = createStyles(() => ({
  button: { flexGrow: 1, flexShrink: 1 },
}));
