import { useTranslation } from 'react-i18next';

import { CodeScanner } from '../../components/CodeScanner/CodeScanner';
import { ListPickerSheet } from '../../components/Lists/ListPickerSheet';
import type { StackScreenProps } from '../../types/routes';
import { ModeSwitch } from './ModeSwitch';
import { ScannedItems } from './ScannedItems';
import { useScanner } from './useScanner';

export function ScannerScreen(props: StackScreenProps<'Scanner'>) {
  const { t } = useTranslation('scanner');
  const { list, ...scanner } = useScanner(props);
  return (
    <>
      <CodeScanner
        header={
          <ModeSwitch
            mode={list ? 'add' : 'compare'}
            onChange={scanner.changeMode}
          />
        }
        isPaused={scanner.isPickingList}
        onMatch={scanner.handleMatch}
        onSearch={scanner.openSearch}
        onClose={() => props.navigation.goBack()}
      >
        {list && (
          <ScannedItems
            listName={list.name}
            items={scanner.items}
            onChangeList={() => scanner.setIsPickingList(true)}
          />
        )}
      </CodeScanner>
      {scanner.isPickingList && (
        <ListPickerSheet
          title={t('list.pickerTitle')}
          createLabel={t('list.create')}
          selectedListId={list?.id}
          onSelect={scanner.selectList}
          onClose={() => scanner.setIsPickingList(false)}
        />
      )}
    </>
  );
}
