import { countPricesByBin, isRtlLanguage, listShopPrices, PRICE_BIN_WIDTH_CENTS } from '@drehpunkt/domain';
import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { updateShopFilter, useShopFilter } from '../../../catalog/filterStore';
import { IconButton } from '../../../components/controls/IconButton';
import { AppText } from '../../../components/display/AppText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../i18n/formatters';
import { useServices } from '../../../services/appServices';
import { getDeviceLanguage } from '../../../session/settingsStore';
import { SIZES, useTheme } from '../../../theme';
import { PriceHistogram } from './PriceHistogram';
import { useVisibleShops } from './useVisibleShops';

const MIN_SLIDER_CENTS = 400;
/** The slider's last position, which stands for no limit. */
const MAX_SLIDER_CENTS = 1150;
const BIN_COUNT = (MAX_SLIDER_CENTS - MIN_SLIDER_CENTS) / PRICE_BIN_WIDTH_CENTS + 1;
/** On iOS the slider follows this direction instead of the app's (callstack/react-native-slider#803). */
const IS_DEVICE_RTL = isRtlLanguage(getDeviceLanguage());

export function PriceLimitSection(): ReactNode {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const { system } = useServices();
  const { formatPrice } = useFormatters();
  const { shops } = useVisibleShops();
  const { maxPriceCents } = useShopFilter();
  const counts = useMemo(() => countPricesByBin(listShopPrices(shops), MIN_SLIDER_CENTS, BIN_COUNT), [shops]);
  const sliderCents = maxPriceCents ?? MAX_SLIDER_CENTS;

  function formatLimit(cents: number): string {
    return cents < MAX_SLIDER_CENTS ? formatPrice(cents) : t('filters.price.any');
  }

  function setLimit(cents: number): void {
    if (cents === sliderCents) return;
    system.triggerHaptic('selection');
    updateShopFilter({ maxPriceCents: cents < MAX_SLIDER_CENTS ? cents : null });
    // The native slider announces a percentage, and the step buttons nothing.
    AccessibilityInfo.announceForAccessibility(formatLimit(cents));
  }

  return (
    <Section
      title={t('filters.price.title')}
      variant="overline"
      trailing={
        <AppText variant={maxPriceCents === null ? 'bodyStrong' : 'figure'} style={styles.value}>
          {formatLimit(sliderCents)}
        </AppText>
      }
    >
      <Row gap="sm" align="flex-end">
        <IconButton
          icon={Minus}
          label={t('filters.price.decrease')}
          onPress={() => setLimit(Math.max(sliderCents - PRICE_BIN_WIDTH_CENTS, MIN_SLIDER_CENTS))}
        />
        <Column isFlexible>
          <PriceHistogram
            counts={counts}
            isHighlighted={(binIndex) => MIN_SLIDER_CENTS + binIndex * PRICE_BIN_WIDTH_CENTS <= sliderCents}
            style={styles.histogram}
          />
          <Slider
            accessibilityLabel={t('filters.price.title')}
            minimumValue={MIN_SLIDER_CENTS}
            maximumValue={MAX_SLIDER_CENTS}
            step={PRICE_BIN_WIDTH_CENTS}
            value={sliderCents}
            inverted={Platform.OS === 'ios' && isRtl !== IS_DEVICE_RTL}
            tapToSeek
            minimumTrackTintColor={colors.textPrimary}
            maximumTrackTintColor={colors.borderStrong}
            thumbTintColor={colors.textPrimary}
            onValueChange={setLimit}
            style={styles.slider}
          />
        </Column>
        <IconButton
          icon={Plus}
          label={t('filters.price.increase')}
          onPress={() => setLimit(sliderCents + PRICE_BIN_WIDTH_CENTS)}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  // One line height for both typefaces, so that the sheet keeps its height during a drag.
  value: { lineHeight: 28 },
  // The negative margin sets the bars on the track, which runs through the middle of the slider.
  histogram: { height: 44, marginHorizontal: 4, marginBottom: -18 },
  slider: { height: SIZES.touchTarget },
});
