import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContentWidth } from '../../components/ContentWidth';
import { CouponList } from '../../components/Coupons/CouponList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { useDebouncedValue } from '../../libs/hooks/useDebouncedValue';

const MAX_SEARCH_LENGTH = 100;

export function CouponsScreen() {
  const { t } = useTranslation(['coupons', 'catalog']);
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const emptyState = searchText ? (
    <EmptyState
      icon="magnify-close"
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={{ label: t('noResults.action'), onPress: () => setText('') }}
    />
  ) : (
    <EmptyState
      icon="ticket-percent-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('catalog:browseDeals'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }),
      }}
    />
  );
  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ContentWidth>
        <SearchField
          placeholder={t('searchPlaceholder')}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
      </ContentWidth>
      <CouponList
        searchText={searchText}
        emptyState={emptyState}
        endMessage={t('end')}
      />
    </Screen>
  );
}
