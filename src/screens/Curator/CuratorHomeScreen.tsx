import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { ContentWidth } from '../../components/ContentWidth';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  CURATOR_SECTIONS,
  type CuratorScreenProps,
  type CuratorSection,
} from '../../types/curatorRoutes';
import { CouponsSection } from './Coupons/CouponsSection';
import { DealsSection } from './Deals/DealsSection';
import { ProductsSection } from './Products/ProductsSection';
import { ReviewSection } from './Review/ReviewSection';
import { SectionChips } from './SectionChips';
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
  // A link can hold any text.
  const currentSection =
    CURATOR_SECTIONS.find(section => section === route.params?.section) ??
    'deals';
  const CurrentSection = SECTION_COMPONENTS[currentSection];
  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      <ContentWidth>
        <SectionChips
          currentSection={currentSection}
          onSelect={section => navigation.setParams({ section })}
        />
      </ContentWidth>
      <CurrentSection />
    </Screen>
  );
}
