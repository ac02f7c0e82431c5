import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScanIconButton } from '../../components/CodeScanner/ScanButtons';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { Screen } from '../../components/Screen';
import { SearchFieldButton } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useSearchPlaceholder } from '../../libs/hooks/useSearchPlaceholder';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { FeedChips } from './FeedChips';
import { FeedContent } from './FeedContent';
import { useFeed } from './useFeed';

export function FeedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useFeed();
  const { isWide } = useWindowLayout();
  const searchPlaceholder = useSearchPlaceholder();
  const openSearch = () =>
    navigation.navigate('Tabs', {
      screen: 'Search',
      params: { shouldFocus: true },
    });
  return (
    <Screen>
      <TabHeader title={t(isWide ? 'tabs.deals' : 'appName')} />
      {feed.list.status === 'ready' && (
        <OutdatedBanner hasRefreshFailed={feed.hasRefreshFailed} />
      )}
      <SearchFieldButton
        placeholder={searchPlaceholder}
        trailing={<ScanIconButton />}
        onPress={openSearch}
      />
      <FeedChips
        filter={feed.filter}
        hasPreferences={feed.hasPreferences}
        onChange={feed.setFilter}
      />
      {/* The key starts each filter's list at its top. */}
      <FeedContent
        key={JSON.stringify(feed.filter)}
        feed={feed}
        onSearch={openSearch}
      />
    </Screen>
  );
}
