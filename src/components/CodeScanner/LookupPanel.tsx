import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CodeForm, LookupFailure, NotFoundForm } from './LookupForms';
import type { CodeLookup } from './useCodeLookup';

interface LookupPanelProps extends PropsWithChildren {
  lookup: CodeLookup;
  /** Without a camera, the code field is always shown. */
  hasCamera: boolean;
  isTyping: boolean;
  onTypingChange: (isTyping: boolean) => void;
  onSearch: (query: string) => void;
}

export function LookupPanel(props: LookupPanelProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <View style={[styles.panel, { paddingBottom }]}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PanelContent {...props} />
      </ScrollView>
    </View>
  );
}

function PanelContent({
  lookup: { state, lookUpCode, resetLookup },
  hasCamera,
  isTyping,
  onTypingChange,
  onSearch,
  children,
}: LookupPanelProps) {
  const { t } = useTranslation('scanner');
  const resetAction = {
    label: t(hasCamera ? 'scanAgain' : 'anotherCode'),
    onPress: resetLookup,
  };

  if (state.status === 'notFound') {
    return (
      <NotFoundForm
        initialQuery={state.query}
        resetAction={resetAction}
        onSearch={onSearch}
      />
    );
  }
  if (state.status === 'failed') {
    return (
      <LookupFailure
        code={state.code.value}
        error={state.error}
        resetAction={resetAction}
        onRetry={() => lookUpCode(state.code)}
      />
    );
  }
  const isPending = state.status === 'pending';
  if (isTyping || (!hasCamera && !isPending)) {
    return (
      <>
        {!isTyping && children}
        <CodeForm
          onSubmit={value => {
            onTypingChange(false);
            lookUpCode({ value });
          }}
          onCancel={isTyping ? () => onTypingChange(false) : undefined}
        />
      </>
    );
  }
  return (
    <>
      {children}
      {state.status === 'invalid' && (
        <Banner
          tone="danger"
          icon="barcode-off"
          title={t('invalidTitle')}
          message={t('invalidMessage')}
        />
      )}
      <Button
        variant="secondary"
        icon="keyboard-outline"
        label={t(isPending ? 'lookingUp' : 'enterCode')}
        isLoading={isPending}
        onPress={() => {
          resetLookup();
          onTypingChange(true);
        }}
      />
    </>
  );
}

const useStyles = createStyles(colors => ({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    maxHeight: '75%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.detailGutter,
  },
}));
