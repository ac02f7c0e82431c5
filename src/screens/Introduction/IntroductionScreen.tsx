import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { ContentColumn, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useReducedMotion } from '../../libs/hooks/useDevice';
import { useWindowLayout } from '../../libs/hooks/useWindowLayout';
import { createStyles, radii, sizes, spacing } from '../../libs/theme';
import {
  CompareIllustration,
  ScanIllustration,
  TrackIllustration,
} from './Illustrations';

const SLIDES = [
  { name: 'compare', Illustration: CompareIllustration },
  { name: 'scan', Illustration: ScanIllustration },
  { name: 'track', Illustration: TrackIllustration },
] as const;

/** The illustration's largest share of the window's height. */
const ILLUSTRATION_HEIGHT_RATIO = 0.36;

export function IntroductionScreen({ onFinish }: { onFinish: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('introduction');
  const isMotionReduced = useReducedMotion();
  const { height } = useWindowDimensions();
  const { contentWidth } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<ScrollView>(null);
  const [slideIndex, setSlideIndex] = useState(0);
  const slideWidth = contentWidth - insets.left - insets.right;
  const isLastSlide = slideIndex >= SLIDES.length - 1;

  const showNextSlide = () =>
    pagerRef.current?.scrollTo({
      x: (slideIndex + 1) * slideWidth,
      animated: !isMotionReduced,
    });

  return (
    <Screen>
      <View style={styles.header}>
        {!isLastSlide && (
          <Button variant="text" label={t('skip')} onPress={onFinish} />
        )}
      </View>
      <ScrollView
        ref={pagerRef}
        testID="slides"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setSlideIndex(Math.round(nativeEvent.contentOffset.x / slideWidth))
        }
      >
        {SLIDES.map(({ name, Illustration }, index) => (
          <ScrollView
            key={name}
            aria-hidden={index !== slideIndex}
            tabIndex={index === slideIndex ? 0 : -1}
            style={{ width: slideWidth }}
            contentContainerStyle={styles.slide}
          >
            <View
              aria-hidden
              style={[
                styles.illustration,
                { maxHeight: height * ILLUSTRATION_HEIGHT_RATIO },
              ]}
            >
              <Illustration />
            </View>
            <Text role="heading" variant="title" weight="bold" align="center">
              {t(`slides.${name}.title`)}
            </Text>
            <Text
              variant="callout"
              color="textMuted"
              align="center"
              style={styles.message}
            >
              {t(`slides.${name}.message`)}
            </Text>
          </ScrollView>
        ))}
      </ScrollView>
      <ContentColumn>
        <View
          accessible
          role="img"
          aria-label={t('progress', {
            page: slideIndex + 1,
            total: SLIDES.length,
          })}
          style={styles.dots}
        >
          {SLIDES.map(({ name }, index) => (
            <View
              key={name}
              style={[styles.dot, index === slideIndex && styles.currentDot]}
            />
          ))}
        </View>
        <Button
          label={t(isLastSlide ? 'finish' : 'next')}
          onPress={isLastSlide ? onFinish : showNextSlide}
        />
      </ContentColumn>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingHorizontal: spacing.detailGutter,
  },
  slide: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  // It grows into the space that the text leaves.
  illustration: {
    width: '100%',
    height: sizes.stateIcon,
    flexGrow: 1,
    marginBottom: spacing.lg,
  },
  message: { maxWidth: sizes.dialogMaxWidth },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  currentDot: { width: spacing.xxl, backgroundColor: colors.accentFill },
}));
