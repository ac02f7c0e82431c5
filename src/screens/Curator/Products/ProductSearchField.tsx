import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal } from 'react-native';

import type { ProductResponse, ScanResponse } from '../../../api';
import { CodeScanner } from '../../../components/CodeScanner/CodeScanner';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { useToast } from '../../../libs/hooks/useToast';
import type { ProductSearch } from './useProductSearch';

interface ProductSearchFieldProps {
  search: ProductSearch;
  onScan: (product: ProductResponse) => void;
}

/** The scanner is a modal, so that it can open from a sheet and return to it. */
export function ProductSearchField({
  search,
  onScan,
}: ProductSearchFieldProps) {
  const { t } = useTranslation(['curator', 'catalog', 'scanner']);
  const showToast = useToast();
  const [isScanning, setIsScanning] = useState(false);
  const openScanner = () => {
    Keyboard.dismiss();
    setIsScanning(true);
  };
  const closeScanner = () => setIsScanning(false);
  const handleMatch = ({ product }: ScanResponse) => {
    closeScanner();
    if (product) {
      onScan(product);
    } else {
      showToast({ message: t('products.scannedDeal') });
    }
  };
  return (
    <>
      <SearchField
        placeholder={t('catalog:searchPlaceholder')}
        value={search.text}
        maxLength={300}
        onChangeText={search.setText}
        trailing={
          <IconButton
            icon="barcode-scan"
            label={t('scanner:open')}
            onPress={openScanner}
          />
        }
      />
      <Modal
        aria-label={t('scanner:open')}
        visible={isScanning}
        animationType="fade"
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={closeScanner}
      >
        <CodeScanner
          onMatch={handleMatch}
          onClose={closeScanner}
          onSearch={query => {
            closeScanner();
            search.setText(query);
          }}
        />
      </Modal>
    </>
  );
}
