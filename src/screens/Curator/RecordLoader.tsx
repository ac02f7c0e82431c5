import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '../../components/BackButton';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ContentColumn, Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { sizes } from '../../libs/theme';
import { isNotFoundError } from '../../services/http.service';
import { useCuratorNavigation } from './hooks';

interface RecordLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/** The loading, error and not-found states of a screen that shows one record. */
export function RecordLoader<Data>({
  title,
  query,
  children,
}: RecordLoaderProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen>
      <ScreenHeader title={title} left={<BackButton />} />
      <Placeholder query={query} />
    </Screen>
  );
}

function Placeholder({ query }: { query: UseQueryResult<unknown> }) {
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  if (query.isPending) {
    return (
      <Skeleton>
        <ContentColumn>
          <SkeletonBlock height={sizes.stateIcon} />
          <SkeletonBlock width="30%" />
          <SkeletonBlock height={sizes.field} />
          <SkeletonBlock width="40%" />
          <SkeletonBlock height={sizes.field} />
          <SkeletonBlock width="25%" />
          <SkeletonBlock height={sizes.field} />
        </ContentColumn>
      </Skeleton>
    );
  }
  if (query.isError && !isNotFoundError(query.error)) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      icon="tag-off-outline"
      title={t('notFound.title')}
      message={t('notFound.message')}
      action={{
        label: t('notFound.action'),
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
