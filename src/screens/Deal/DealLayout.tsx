import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DealResponse } from '../../api';
import { BackButton } from '../../components/BackButton';
import { OutdatedBanner } from '../../components/OutdatedBanner';
import { ProductImage } from '../../components/ProductImage';
import { ContentColumn } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  createStyles,
  radii,
  sizes,
  spacing,
  ThemeProvider,
} from '../../libs/theme';

const HERO_HEIGHT_RATIO = 0.3;
const SCROLL_THROTTLE_MS = 32;

interface DealLayoutProps extends PropsWithChildren {
  /** Undefined while loading. */
  deal: DealResponse | undefined;
  hasRefreshFailed: boolean;
  /** Buttons at the end of the header; `isRaised` is true while they are on the image. */
  renderActions?: (isRaised: boolean) => ReactNode;
}

/** An image with an overlapping sheet. A plain header replaces the image once it scrolls away. */
export function DealLayout({
  deal,
  hasRefreshFailed,
  renderActions,
  children,
}: DealLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const { height: windowHeight } = useWindowDimensions();
  const heroHeight =
    deal?.image_url === null
      ? sizes.thumbnailLarge
      : Math.min(windowHeight * HERO_HEIGHT_RATIO, sizes.heroMaxHeight);
  const topPadding = { paddingTop: insets.top };

  return (
    <>
      {isHeroHidden ? (
        <View style={[styles.header, styles.opaque, topPadding]}>
          <ScreenHeader
            title={deal?.title ?? ''}
            left={<BackButton />}
            right={renderActions?.(false)}
          />
        </View>
      ) : (
        // `imageBackground` is light in both schemes.
        <ThemeProvider scheme="light">
          {isFocused && <StatusBar barStyle="dark-content" />}
          <View style={[styles.header, topPadding]}>
            <View style={styles.buttons}>
              <BackButton isRaised />
              {renderActions?.(true)}
            </View>
          </View>
        </ThemeProvider>
      )}
      <ScrollView
        bounces={false}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={event =>
          setIsHeroHidden(
            event.nativeEvent.contentOffset.y > heroHeight - sizes.header,
          )
        }
      >
        <View style={[styles.hero, topPadding]}>
          <View style={{ height: heroHeight }}>
            {deal && (
              <ThemeProvider scheme="light">
                <ProductImage
                  url={deal.image_url}
                  category={deal.category}
                  imageSize="detail"
                  style={styles.image}
                />
              </ThemeProvider>
            )}
          </View>
        </View>
        <View style={styles.sheet}>
          {deal && <OutdatedBanner hasRefreshFailed={hasRefreshFailed} />}
          <ContentColumn>{children}</ContentColumn>
        </View>
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.background, pointerEvents: 'auto' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.listGutter,
    pointerEvents: 'box-none',
  },
  hero: { paddingBottom: radii.sheet, backgroundColor: colors.imageBackground },
  image: {
    flex: 1,
    paddingVertical: spacing.md,
    backgroundColor: colors.transparent,
  },
  sheet: {
    marginTop: -radii.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
