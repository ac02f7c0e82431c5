import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { SegmentTabs } from '../../components/SegmentTabs';
import { SyncBanner } from '../../components/SyncBanner';
import { TabHeader } from '../../components/TabHeader';
import type { TabParameters } from '../../types/routes';
import { AlertsSegment } from './AlertsSegment';
import { ListsSegment } from './ListsSegment';
import { SearchesSegment } from './SearchesSegment';

const SEGMENTS = [
  { name: 'lists', Content: ListsSegment },
  { name: 'alerts', Content: AlertsSegment },
  { name: 'searches', Content: SearchesSegment },
] as const;

export function SavedScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParameters, 'Saved'>) {
  const { t } = useTranslation('saved');
  const segment =
    SEGMENTS.find(({ name }) => name === route.params?.segment) ?? SEGMENTS[0];
  return (
    <Screen>
      <TabHeader title={t('title')} />
      <SegmentTabs
        tabs={SEGMENTS.map(({ name }) => ({
          name,
          label: t(`segments.${name}`),
        }))}
        selectedName={segment.name}
        onSelect={name => navigation.setParams({ segment: name })}
      />
      <SyncBanner />
      <segment.Content />
    </Screen>
  );
}
