import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import {
  createStyles,
  radii,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '../libs/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchBoxProps {
  /** Also the accessibility label. */
  placeholder: string;
  /** A control at the end of the field. */
  trailing?: ReactNode;
}

interface SearchFieldProps
  extends SearchBoxProps, Omit<TextInputProps, 'style' | 'placeholder'> {
  ref?: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ trailing, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textMuted}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          size="sm"
          color="textMuted"
          label={t('actions.clearText')}
          onPress={() => props.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}

/** Looks like `SearchField` and opens a screen that has one. */
export function SearchFieldButton({
  placeholder,
  trailing,
  onPress,
}: SearchBoxProps & { onPress: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Touchable
        role="button"
        aria-label={placeholder}
        onPress={onPress}
        style={styles.button}
      >
        <Icon name="magnify" color="textMuted" />
        <Text
          variant="callout"
          color="textMuted"
          numberOfLines={1}
          style={styles.placeholder}
        >
          {placeholder}
        </Text>
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.md,
    marginHorizontal: spacing.listGutter,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    fontSize: textVariants.callout.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  placeholder: { flex: 1, paddingHorizontal: spacing.sm },
}));
