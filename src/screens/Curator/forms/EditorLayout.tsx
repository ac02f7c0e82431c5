import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { BackButton } from '../../../components/BackButton';
import { Button, type ButtonProps } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormError } from '../../../components/FormError';
import { ContentColumn, Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { createStyles, radii, sizes, spacing } from '../../../libs/theme';
import { useIsUploadingImage } from './ImageField';
import type { Editor } from './useEditor';

interface EditorLayoutProps extends PropsWithChildren {
  title: string;
  editor: Editor;
  /** An `ImageField`, which the fields overlap. */
  imageHeader?: ReactNode;
  /** The pinned buttons. The default is one that saves. */
  buttons?: ButtonProps[];
}

export function EditorLayout({
  title,
  editor,
  imageHeader,
  buttons,
  children,
}: EditorLayoutProps) {
  const styles = useStyles();
  const { t } = useTranslation(['curator', 'common']);
  const isUploadingImage = useIsUploadingImage();
  const saveButton = {
    label: t('common:actions.save'),
    isLoading: editor.isSubmitting,
    onPress: editor.submitForm,
  };
  return (
    <Screen>
      <ScreenHeader title={title} left={<BackButton />} />
      <ScrollView keyboardShouldPersistTaps="handled">
        {imageHeader}
        <View style={!!imageHeader && styles.sheet}>
          <ContentColumn>{children}</ContentColumn>
        </View>
      </ScrollView>
      <ActionBar>
        {!!editor.formError && (
          <View style={styles.error}>
            <FormError message={editor.formError} />
          </View>
        )}
        {(buttons ?? [saveButton]).map(button => (
          <Button
            key={button.label}
            {...button}
            disabled={isUploadingImage}
            style={styles.button}
          />
        ))}
      </ActionBar>
      <ConfirmDialog
        isVisible={editor.isConfirmingDiscard}
        isDestructive
        title={t('form.discard.title')}
        message={t('form.discard.message')}
        confirmLabel={t('form.discard.confirm')}
        cancelLabel={t('form.discard.cancel')}
        onConfirm={editor.confirmDiscard}
        onCancel={editor.cancelDiscard}
      />
    </Screen>
  );
}

/** Puts fields side by side where they fit. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  sheet: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  error: { width: '100%' },
  button: { flexGrow: 1 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  half: { flexGrow: 1, flexBasis: sizes.stateIcon },
}));
