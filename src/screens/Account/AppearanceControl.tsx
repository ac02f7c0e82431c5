import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../../libs/hooks/useDependencies';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceControl() {
  const { t } = useTranslation('account');
  const { appearance, setAppearance } = useStore(useStores().appearance);
  return (
    <SegmentedControl
      label={t('sections.appearance')}
      options={APPEARANCES.map(value => ({
        value,
        label: t(`appearance.${value}`),
      }))}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
