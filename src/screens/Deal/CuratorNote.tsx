import { useTranslation } from 'react-i18next';

import type { DealResponse } from '../../api';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

export function CuratorNote({ deal }: { deal: DealResponse }) {
  const { t } = useTranslation('deal');
  return (
    <>
      {!!deal.note && (
        <Section title={t('note')}>
          <Text selectable>{deal.note}</Text>
        </Section>
      )}
      {!!deal.source_site && (
        <Text variant="footnote" color="textMuted">
          {t('source', { site: deal.source_site })}
        </Text>
      )}
    </>
  );
}
