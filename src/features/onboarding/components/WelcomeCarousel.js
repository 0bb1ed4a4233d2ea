import { FEE_YEN, GROUP_SIZE } from '@genchi/domain/limits';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { Illustration } from '../../../components/art/Illustration';
import { Tappable, Text } from '../../../components/common';
import { SPACING } from '../../../constants/theme';
import { makeStyles } from '../../../hooks/useTheme';

const SLIDES = ['find', 'gather', 'meet'];
const LAYOUT = { type: 'parallax', offset: 0, scale: 1, adjacentScale: 0.8 };
// What the brand, the words, the dots and the buttons need; the picture takes the rest.
const RESERVED_HEIGHT = 440;
const MIN_PICTURE = 150;

// Vertical drags are left to the page.
const sidewaysOnly = gesture => gesture.activeOffsetX([-10, 10]);

export const WelcomeCarousel = () => {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const carousel = useRef(null);
  const [current, setCurrent] = useState(0);
  const size = Math.max(
    MIN_PICTURE,
    Math.min(width - SPACING.xl, height - RESERVED_HEIGHT),
  );

  const show = index => {
    setCurrent(index);
    carousel.current.scrollTo({ index, animated: true });
  };

  return (
    <View style={styles.carousel}>
      <Carousel
        // It measures itself once, so a new width needs a new carousel.
        key={width}
        defaultIndex={current}
        ref={carousel}
        data={SLIDES}
        loop={false}
        layout={LAYOUT}
        style={{ width, height: size }}
        onConfigurePanGesture={sidewaysOnly}
        onSnapToItem={setCurrent}
        renderItem={({ item }) => (
          <View style={styles.slide}>
            <Illustration name={item} size={size} />
          </View>
        )}
      />
      <View aria-live="polite" style={styles.words}>
        <Text variant="headline" color="accent" center>
          {t(`slides.${SLIDES[current]}.title`, GROUP_SIZE)}
        </Text>
        <Text variant="small" color="secondary" center>
          {t(`slides.${SLIDES[current]}.text`, { fee: FEE_YEN })}
        </Text>
      </View>
      <View role="tablist" style={styles.dots}>
        {SLIDES.map((slide, index) => (
          <Tappable
            key={slide}
            role="tab"
            aria-selected={index === current}
            aria-label={t(`slides.${slide}.title`, GROUP_SIZE)}
            onPress={() => show(index)}
            style={styles.slide}
          >
            <View
              style={[styles.dot, index === current && styles.currentDot]}
            />
          </Tappable>
        ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  carousel: { flexGrow: 1, justifyContent: 'center' },
  slide: { alignItems: 'center', justifyContent: 'center' },
  words: {
    minHeight: 102,
    gap: SPACING.s,
    marginTop: SPACING.m,
    paddingHorizontal: SPACING.l,
  },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.border },
  currentDot: { width: 24, backgroundColor: colors.decoration },
}));
