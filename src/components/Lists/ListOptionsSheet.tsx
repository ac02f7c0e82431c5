import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListRecord } from '../../api';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { useListActions } from '../../libs/hooks/useLists';
import { useToast } from '../../libs/hooks/useToast';
import { BottomSheet } from '../BottomSheet';
import { ConfirmDialog } from '../ConfirmDialog';
import { ListRow } from '../ListRow';
import { ListNameForm } from './ListNameForm';
import { useListNameForm } from './useListNameForm';

interface ListOptionsSheetProps extends PropsWithChildren {
  list: ListRecord;
  onDeleted?: () => void;
  onClose: () => void;
}

/** Renames or deletes a list. `children` are further rows. Mount it to open it. */
export function ListOptionsSheet({
  list,
  onDeleted,
  onClose,
  children,
}: ListOptionsSheetProps) {
  const { t } = useTranslation(['lists', 'common']);
  const { renameList, deleteList } = useListActions();
  const showToast = useToast();
  const showEditError = useEditErrorToast();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const form = useListNameForm({
    initialName: list.name,
    onSubmit: name => renameList(list.id, name).then(onClose),
    onClose,
  });
  const confirmDeletion = async () => {
    await deleteList(list.id);
    onClose();
    onDeleted?.();
    showToast({ message: t('options.deleted', { name: list.name }) });
  };

  return (
    <BottomSheet
      isVisible
      title={step === 'rename' ? t('options.rename') : list.name}
      onClose={form.requestClose}
    >
      {step === 'rename' ? (
        <ListNameForm form={form} submitLabel={t('common:actions.save')} />
      ) : (
        <View>
          <ListRow
            icon="pencil-outline"
            title={t('options.rename')}
            onPress={() => setStep('rename')}
          />
          {children}
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('options.delete')}
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      <ConfirmDialog
        isVisible={step === 'delete'}
        isDestructive
        title={t('options.deleteTitle', { name: list.name })}
        message={t('options.deleteMessage')}
        confirmLabel={t('options.confirmDelete')}
        onConfirm={() => confirmDeletion().catch(showEditError)}
        onCancel={() => setStep('menu')}
      />
    </BottomSheet>
  );
}
