import { View } from 'react-native';

import { useWindowLayout } from '../libs/hooks/useWindowLayout';
import { createStyles, spacing } from '../libs/theme';
import { AccountButton } from './AccountButton';
import { Icon } from './Icon';
import { NotificationsButton } from './NotificationsButton';
import { ScreenHeader } from './ScreenHeader';

/** The header that every tab shares. */
export function TabHeader({ title }: { title: string }) {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  return (
    <ScreenHeader
      title={title}
      left={
        !isWide && (
          <View style={styles.logo}>
            <Icon name="tag" color="accentFill" />
          </View>
        )
      }
      right={
        <>
          <NotificationsButton />
          <AccountButton />
        </>
      }
    />
  );
}

const useStyles = createStyles(() => ({
  logo: { paddingLeft: spacing.sm },
}));
