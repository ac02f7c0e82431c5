import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { Chip, ChipRow } from '../../components/Chip';
import { joinDetails } from '../../libs/utils/text';
import {
  CURATOR_SECTIONS,
  type CuratorSection,
} from '../../types/curatorRoutes';
import { useSummary } from './hooks';

interface SectionChipsProps {
  currentSection: CuratorSection;
  onSelect: (section: CuratorSection) => void;
}

/** Scrolls the current section's chip to the middle, since a link can open the last one. */
export function SectionChips({ currentSection, onSelect }: SectionChipsProps) {
  const { t } = useTranslation('curator');
  const summary = useSummary();
  const reviewCount =
    summary &&
    summary.price_review_count +
      summary.flagged_deal_count +
      summary.report_count;
  const windowWidth = useWindowDimensions().width;
  const rowRef = useRef<ScrollView>(null);
  const [centers, setCenters] = useState<
    Partial<Record<CuratorSection, number>>
  >({});
  const scrollOffset = Math.max(
    0,
    (centers[currentSection] ?? 0) - windowWidth / 2,
  );
  useEffect(() => {
    rowRef.current?.scrollTo({ x: scrollOffset, animated: false });
  }, [scrollOffset]);
  return (
    <ChipRow ref={rowRef}>
      {CURATOR_SECTIONS.map(section => (
        <Chip
          key={section}
          role="radio"
          label={joinDetails(
            t(`sections.${section}`),
            section === 'review' && !!reviewCount && String(reviewCount),
          )}
          isSelected={section === currentSection}
          onPress={() => onSelect(section)}
          onLayout={({ nativeEvent: { layout } }) =>
            setCenters(previous => ({
              ...previous,
              [section]: layout.x + layout.width / 2,
            }))
          }
        />
      ))}
    </ChipRow>
  );
}
