import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import feastImage from '../../../assets/scenes/feast.webp';
import { useHasLargeText } from '../../ui/font-scale.tsx';
import { NavigationHeader } from '../../ui/navigation-header.tsx';
import { StatusBarScrim } from '../../ui/recipes/status-bar-scrim.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { RADII, SPACING } from '../../ui/theme/tokens.ts';
import { MAX_CONTROL_FONT_SCALE } from '../../ui/theme/typography.ts';
import { BenefitList } from './benefit-list.tsx';

/** The window height that fits the benefits and the plans at the default text size. */
const MIN_FITTING_HEIGHT = 760;
/** At 320 points, a larger title pushes the second plan out of view. */
const MAX_TITLE_FONT_SCALE = 1.15;

interface OfferLayoutProps {
  destination?: string;
  footer: ReactNode;
  /** The plans. They precede the benefits unless both fit, so that they show with `footer`. */
  children: ReactNode;
}

export function OfferLayout({ destination, footer, children }: OfferLayoutProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isFitting = height >= MIN_FITTING_HEIGHT * fontScale;
  // A button that floats over the image would cover large text as it scrolls.
  const hasImage = !useHasLargeText();

  return (
    <Screen
      hasTopInset={!hasImage}
      footer={footer}
      contentStyle={styles.content}
      header={hasImage ? <FloatingHeader /> : <NavigationHeader variant="close" />}
    >
      {hasImage && (
        <View aria-hidden style={styles.hero}>
          <Image
            source={feastImage}
            alt=""
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={styles.title}>
        <Text variant="eyebrow" color="accent" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          Weeknight Plus
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          One subscription feeds the whole household
        </Text>
      </View>
      {!isFitting && children}
      <BenefitList destination={destination} />
      {isFitting && children}
    </Screen>
  );
}

function FloatingHeader(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <>
      <StatusBarScrim />
      <View style={[styles.header, { top: insets.top }]}>
        <NavigationHeader variant="close" tone="surface" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', zIndex: 1 },
  content: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  hero: {
    flexGrow: 1,
    minHeight: 128,
    marginHorizontal: -SPACING.screen,
    overflow: 'hidden',
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  title: { gap: SPACING.xs },
});
