import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listCuratorDeals, type DealState } from '../../../api';
import { Chip } from '../../../components/Chip';
import { joinDetails } from '../../../libs/utils/text';
import { useCuratorNavigation, useSummary } from '../hooks';
import { ListFilter } from '../lists/ListFilter';
import { RecordList } from '../lists/RecordList';
import { useRecordList } from '../lists/useRecordList';
import { DealRow } from './DealRow';

const DEAL_STATES = ['draft', 'live', 'expired'] as const;

export function DealsSection() {
  const { t } = useTranslation('curator');
  const navigation = useCuratorNavigation();
  const draftCount = useSummary()?.draft_count;
  const [state, setState] = useState<DealState>('draft');
  const [showsAllCurators, setShowsAllCurators] = useState(false);
  const filters = { state, all_curators: showsAllCurators };
  const list = useRecordList(['deals', filters], (options, cursor) =>
    listCuratorDeals({ ...options, query: { ...filters, cursor } }),
  );
  const addDeal = {
    label: t('deals.add'),
    onPress: () => navigation.navigate('DealForm'),
  };
  const showsDraftCount = !!draftCount && !showsAllCurators;
  return (
    <>
      <ListFilter
        label={t('sections.deals')}
        value={state}
        onChange={setState}
        options={DEAL_STATES.map(value => ({
          value,
          label: joinDetails(
            t(`states.${value}`),
            value === 'draft' && showsDraftCount && String(draftCount),
          ),
        }))}
        trailing={
          <Chip
            role="checkbox"
            label={t('deals.team')}
            aria-label={t('deals.teamLabel')}
            isSelected={showsAllCurators}
            onPress={() => setShowsAllCurators(!showsAllCurators)}
          />
        }
      />
      <RecordList
        key={state}
        list={list}
        renderRow={deal => <DealRow deal={deal} />}
        addAction={addDeal}
        emptyState={{
          icon: 'tag-plus-outline',
          ...t(`deals.empty.${state}`, { returnObjects: true }),
        }}
      />
    </>
  );
}
