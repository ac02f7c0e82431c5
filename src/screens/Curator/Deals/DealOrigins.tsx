import { useTranslation } from 'react-i18next';

import { listDealOrigins } from '../../../api';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useAdapters } from '../../../libs/hooks/useDependencies';
import { joinDetails } from '../../../libs/utils/text';
import { useCuratorQuery } from '../hooks';

/** The feed items that a deal came from, as their sites wrote them. */
export function DealOrigins({ dealId }: { dealId: string }) {
  const { t } = useTranslation('curator');
  const { externalApps } = useAdapters();
  const origins = useCuratorQuery(['deals', dealId, 'origins'], options =>
    listDealOrigins({ ...options, path: { deal_id: dealId } }),
  ).data?.items;
  if (!origins?.length) {
    return null;
  }
  return (
    <Section title={t('deals.origins')}>
      {origins.map(
        ({ source_name: site, store_name: storeName, title, link }, index) => (
          <ListRow
            key={index}
            title={joinDetails(site, storeName)}
            subtitle={title}
            trailing={
              link && (
                <IconButton
                  icon="open-in-new"
                  label={t('deals.openOrigin', { site })}
                  onPress={() => externalApps.openUrl(link)}
                />
              )
            }
          />
        ),
      )}
    </Section>
  );
}
