import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../libs/theme';
import { Button, type ButtonProps } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  /** The next step. `children` follow it. */
  action?: ButtonProps;
}

/** Fills the space of the content that it replaces. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.content}>
        <View style={styles.circle}>
          <Icon name={icon} size="xl" color="accentText" />
        </View>
        <CenteredMessage title={title} message={message} />
        {action && <Button {...action} style={styles.action} />}
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
  content: {
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    gap: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  circle: {
    width: sizes.stateIcon,
    height: sizes.stateIcon,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  action: { alignSelf: 'center', minWidth: '60%', marginTop: spacing.md },
}));
