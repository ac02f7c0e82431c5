import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { FormError } from '../../../components/FormError';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { ProductImage } from '../../../components/ProductImage';
import { useAdapters, useApiClient } from '../../../libs/hooks/useDependencies';
import { useErrorMessage } from '../../../libs/hooks/useErrorMessage';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  ThemeProvider,
} from '../../../libs/theme';
import { uploadImageFile } from '../../../services/upload.service';
import type { FieldProps } from './fields';

const UPLOAD_KEY = ['curator', 'imageUpload'];

interface ImageFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps<Values, Output, string | null>,
  'label' | 'hint'
> {
  kind: 'photo' | 'logo';
  /** Shown while the field is empty. */
  fallbackUrl?: string | null;
}

/** Saving waits for this, or the record would be stored without its image. */
export function useIsUploadingImage(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_KEY }) > 0;
}

/** A form's image header. It uploads the picked file and holds its address. */
export function ImageField<Values extends FieldValues, Output>(
  props: ImageFieldProps<Values, Output>,
) {
  // `imageBackground` is light in both schemes.
  return (
    <ThemeProvider scheme="light">
      <ImagePanel {...props} />
    </ThemeProvider>
  );
}

function ImagePanel<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  fallbackUrl,
}: ImageFieldProps<Values, Output>) {
  const styles = useStyles();
  const { t } = useTranslation('curator');
  const client = useApiClient();
  const { imagePicker } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const { field, fieldState } = useController({ control, name });
  const upload = useMutation({
    mutationKey: UPLOAD_KEY,
    async mutationFn() {
      const file = await imagePicker.pickImage();
      if (file) {
        field.onChange((await uploadImageFile(client, file)).url);
      }
    },
  });
  const url = field.value ?? fallbackUrl;
  return (
    <View style={styles.panel}>
      {url ? (
        <ProductImage url={url} style={styles.image} />
      ) : (
        <Icon name="image-plus-outline" size="xl" color="textMuted" />
      )}
      <Button
        variant="text"
        icon="tray-arrow-up"
        label={t(`form.${kind}.${url ? 'replace' : 'add'}`)}
        isLoading={upload.isPending}
        onPress={() => upload.mutate()}
      />
      <View style={styles.error}>
        <FormError
          message={
            upload.isError
              ? getErrorMessage(upload.error)
              : fieldState.error?.message
          }
        />
      </View>
      {!!field.value && (
        <IconButton
          isRaised
          icon="trash-can-outline"
          label={t(`form.${kind}.remove`)}
          style={styles.removeButton}
          onPress={() => field.onChange(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.detailGutter,
    paddingBottom: radii.sheet + spacing.xs,
    backgroundColor: colors.imageBackground,
  },
  image: { width: '100%', height: sizes.stateIcon },
  error: { alignSelf: 'stretch' },
  removeButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.listGutter,
  },
}));
