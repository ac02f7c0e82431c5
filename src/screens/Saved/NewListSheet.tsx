import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ListNameForm } from '../../components/Lists/ListNameForm';
import { useListNameForm } from '../../components/Lists/useListNameForm';
import { useListActions } from '../../libs/hooks/useLists';

export function NewListSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('lists');
  const { createList } = useListActions();
  const form = useListNameForm({
    initialName: '',
    onSubmit: name => createList(name).then(onClose),
    onClose,
  });
  return (
    <BottomSheet isVisible title={t('newList')} onClose={form.requestClose}>
      <ListNameForm form={form} submitLabel={t('form.create')} />
    </BottomSheet>
  );
}
