import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoreResponse } from '../../api';
import { useAdapters } from '../../libs/hooks/useDependencies';
import { useIsNarrow } from '../../libs/hooks/useIsNarrow';
import { createStyles, radii, spacing } from '../../libs/theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { CouponCode } from '../CouponCode';
import { StoreAvatar } from '../StoreAvatar';
import { Text } from '../Text';
import { SecureHost } from './SecureHost';

interface StoreNoticeProps {
  store: Pick<StoreResponse, 'name' | 'logo_url'>;
  url: string;
  couponCode: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function StoreNotice({
  store,
  url,
  couponCode,
  onConfirm,
  onClose,
}: StoreNoticeProps) {
  const styles = useStyles();
  const { t } = useTranslation('store');
  const isNarrow = useIsNarrow();
  return (
    <BottomSheet
      isVisible
      title={t('notice.title', { store: store.name })}
      onClose={onClose}
      footer={
        <Button
          label={t('notice.confirm')}
          onPress={onConfirm}
          style={styles.fill}
        />
      }
    >
      <View style={styles.destination}>
        {!isNarrow && <StoreAvatar store={store} size="lg" />}
        <View style={styles.fill}>
          <SecureHost url={url} isMultiline />
          <Text variant="footnote" color="textMuted">
            {t('notice.privacy')}
          </Text>
        </View>
      </View>
      {!!couponCode && <CopiedCouponCode code={couponCode} />}
      <Text color="textMuted">
        {t('notice.message', { store: store.name })}
      </Text>
    </BottomSheet>
  );
}

/** Copies `code` on mount. If that fails, the box offers its own Copy action as usual. */
function CopiedCouponCode({ code }: { code: string }) {
  const { t } = useTranslation('store');
  const { clipboard } = useAdapters();
  const [isCopied, setIsCopied] = useState(false);
  useEffect(() => {
    clipboard.copyText(code).then(
      () => setIsCopied(true),
      () => setIsCopied(false),
    );
  }, [clipboard, code]);
  return (
    <CouponCode
      code={code}
      caption={isCopied ? t('notice.codeCopied') : undefined}
    />
  );
}

const useStyles = createStyles(colors => ({
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
}));
