import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '../../api';
import { useAddToList } from '../../libs/hooks/useAddToList';
import { useEditErrorToast } from '../../libs/hooks/useEditError';
import { useToast } from '../../libs/hooks/useToast';
import { ListPickerSheet, type PickedList } from './ListPickerSheet';

interface AddToListSheetProps {
  product: ProductSummary;
  onClose: () => void;
}

/** Stays open after a refusal, so that another list can be chosen. */
export function AddToListSheet({ product, onClose }: AddToListSheetProps) {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const addToList = useAddToList();
  const showToast = useToast();
  const showEditError = useEditErrorToast();

  const addProduct = async ({ id, name }: PickedList) => {
    const isNew = await addToList(id, product);
    onClose();
    showToast({
      message: t(isNew ? 'add.added' : 'add.alreadyListed', { name }),
      action: {
        label: t('add.view'),
        onPress: () => navigation.navigate('List', { listId: id }),
      },
    });
  };

  return (
    <ListPickerSheet
      title={t('add.title')}
      createLabel={t('add.createAndAdd')}
      productId={product.id}
      onSelect={list => addProduct(list).catch(showEditError)}
      onClose={onClose}
    />
  );
}
