import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { BackButton } from '../../components/BackButton';
import { Button } from '../../components/Button';
import { CenteredMessage } from '../../components/CenteredMessage';
import { FormError } from '../../components/FormError';
import { Icon, type IconName } from '../../components/Icon';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import type { FormSubmit } from '../../libs/hooks/useFormSubmit';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { wideSizes } from '../../libs/theme/layout';

interface FormLayoutProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  submitLabel: string;
  form: FormSubmit;
  /** Secondary actions. In a wide window they follow the button. */
  footer?: ReactNode;
}

/** On a phone, the button and the form's error are pinned, so they stay visible above the keyboard. */
export function FormLayout({
  icon,
  title,
  message,
  submitLabel,
  form,
  footer,
  children,
}: FormLayoutProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isWide, contentWidth } = useWindowLayout();
  // On the smallest phones the icon would push the links out of view.
  const hasIcon = contentWidth >= sizes.regularWidth;
  const actionBar = (
    <ActionBar isInline={isWide}>
      <View style={styles.actions}>
        <FormError message={form.formError} />
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </View>
    </ActionBar>
  );
  return (
    <Screen>
      <ScreenHeader title={t('appName')} left={<BackButton />} />
      <ScreenContent contentContainerStyle={isWide && styles.wideContent}>
        <View style={styles.heading}>
          {hasIcon && (
            <View style={styles.icon}>
              <Icon name={icon} size="lg" color="onAccentFill" />
            </View>
          )}
          <CenteredMessage title={title} message={message} />
        </View>
        {children}
        {isWide && actionBar}
        {footer}
      </ScreenContent>
      {!isWide && actionBar}
    </Screen>
  );
}

interface FormLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

/** A question and the link to the form that answers it. */
export function FormLink({ prompt, label, onPress }: FormLinkProps) {
  const styles = useStyles();
  return (
    <View style={styles.link}>
      <Text color="textMuted" align="center">
        {prompt}
      </Text>
      <Button variant="text" label={label} onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  wideContent: {
    width: '100%',
    maxWidth: wideSizes.sheetMaxWidth,
    alignSelf: 'center',
  },
  heading: { alignItems: 'center', gap: spacing.xs },
  icon: {
    width: sizes.row,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentFill,
  },
  actions: { flex: 1, gap: spacing.md },
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
}));
