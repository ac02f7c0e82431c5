import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AreaChip } from '../../components/Area/AreaChip';
import { RadiusControl } from '../../components/Area/RadiusControl';
import { ContentWidth } from '../../components/ContentWidth';
import { CouponList } from '../../components/Coupons/CouponList';
import { SegmentTabs } from '../../components/SegmentTabs';
import { createStyles, sizes, spacing } from '../../libs/theme';
import type { Area } from '../../libs/utils/area';
import { EmptyArea } from './EmptyArea';
import { NearbyDeals } from './NearbyDeals';

const KINDS = ['deals', 'coupons'] as const;

export function NearbyContent({ area }: { area: Area }) {
  const styles = useStyles();
  const { t } = useTranslation('local');
  const [kind, setKind] = useState<(typeof KINDS)[number]>('deals');
  const { width, fontScale } = useWindowDimensions();
  // Where both controls don't fit on one line, the chip's sheet sets the radius.
  const hasRadiusControl = width >= sizes.compactWidth * fontScale;
  const miles = area.radiusMiles;
  const List = kind === 'deals' ? NearbyDeals : CouponList;
  return (
    <>
      <SegmentTabs
        tabs={KINDS.map(name => ({ name, label: t(`kinds.${name}`) }))}
        selectedName={kind}
        onSelect={name => setKind(name === 'coupons' ? name : 'deals')}
      />
      <ContentWidth>
        <View style={styles.areaBar}>
          <AreaChip area={area} hasRadius={!hasRadiusControl} />
          {hasRadiusControl && <RadiusControl />}
        </View>
      </ContentWidth>
      <List
        area={area}
        emptyState={
          <EmptyArea title={t(`empty.${kind}`, { miles })} miles={miles} />
        }
        endMessage={t('end', { miles })}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  areaBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.listGutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
