import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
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
import { ConflictSheet } from './ConflictSheet';
import { useIsUploadingImage } from './ImageField';
import type { RecordForm } from './useRecordForm';

interface EditorLayoutProps<
  Data,
  Values extends FieldValues,
  Output,
> extends PropsWithChildren {
  title: string;
  editor: RecordForm<Data, Values, Output>;
  /** An `ImageField`, which the fields overlap. */
  imageHeader?: ReactNode;
  /** The pinned buttons. The default is one that saves. */
  buttons?: ButtonProps[];
  /** By field name, for fields whose label is not the one in `curator:fields`. */
  fieldLabels?: Record<string, string>;
}

export function EditorLayout<Data, Values extends FieldValues, Output>({
  title,
  editor,
  imageHeader,
  buttons,
  fieldLabels,
  children,
}: EditorLayoutProps<Data, Values, Output>) {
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
      <ConflictSheet
        form={editor.form}
        conflict={editor.conflict}
        labels={fieldLabels}
        onClose={editor.closeConflict}
      />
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
