import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { Chip, ChipRow } from '../../components/Chip';
import { ContentWidth } from '../../components/ContentWidth';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { joinDetails } from '../../libs/utils/text';
import {
  CURATOR_SECTIONS,
  type CuratorScreenProps,
  type CuratorSection,
} from '../../types/curatorRoutes';
import { CouponsSection } from './Coupons/CouponsSection';
import { DealsSection } from './Deals/DealsSection';
import { useSummary } from './hooks';
import { ProductsSection } from './Products/ProductsSection';
import { ReviewSection } from './Review/ReviewSection';
import { SourcesSection } from './Sources/SourcesSection';
import { StoresSection } from './Stores/StoresSection';

const SECTION_COMPONENTS: Record<CuratorSection, ComponentType> = {
  deals: DealsSection,
  review: ReviewSection,
  sources: SourcesSection,
  coupons: CouponsSection,
  products: ProductsSection,
  stores: StoresSection,
};

export function CuratorHomeScreen({
  route,
  navigation,
}: CuratorScreenProps<'CuratorHome'>) {
  const { t } = useTranslation('curator');
  const summary = useSummary();
  const reviewCount =
    summary &&
    summary.price_review_count +
      summary.flagged_deal_count +
      summary.report_count;
  // A link can hold any text.
  const currentSection =
    CURATOR_SECTIONS.find(section => section === route.params?.section) ??
    'deals';
  const CurrentSection = SECTION_COMPONENTS[currentSection];
  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      <ContentWidth>
        <ChipRow>
          {CURATOR_SECTIONS.map(section => (
            <Chip
              key={section}
              role="radio"
              label={joinDetails(
                t(`sections.${section}`),
                section === 'review' && !!reviewCount && String(reviewCount),
              )}
              isSelected={section === currentSection}
              onPress={() => navigation.setParams({ section })}
            />
          ))}
        </ChipRow>
      </ContentWidth>
      <CurrentSection />
    </Screen>
  );
}
