import type { AreaRankingEntry, StateCode } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { Row } from '../../../components/layout/Row';
import { useFormatters } from '../../../i18n/formatters';
import { createStylesHook, RADII, SPACING, useTheme } from '../../../theme';
import { createStateShapes, findStateAt, getLabelOffset, MAP_HEIGHT, MAP_WIDTH } from './stateShapes';

/** From the cheapest state to the dearest. */
const SHADE_OPACITIES = [0.22, 0.4, 0.6, 0.8, 1];
/** A touch that moves further scrolls the list. */
const MAX_TAP_DISTANCE = 10;

interface StateMapProps {
  ranking: AreaRankingEntry[];
  onOpenArea: (areaId: string) => void;
}

function getShadeOpacity(priceCents: number, ranking: AreaRankingEntry[]): number | undefined {
  const pricesCents = ranking.flatMap((entry) => entry.priceCents ?? []);
  const lowestCents = Math.min(...pricesCents);
  const rangeCents = Math.max(...pricesCents) - lowestCents;
  const fraction = rangeCents === 0 ? 0.5 : (priceCents - lowestCents) / rangeCents;
  return SHADE_OPACITIES[Math.round(fraction * (SHADE_OPACITIES.length - 1))];
}

/** The 16 states, shaded by median. Their labels are the touch targets for small states and for screen readers. */
export function StateMap({ ranking, onOpenArea }: StateMapProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [shapes] = useState(createStateShapes);
  const [mapWidth, setMapWidth] = useState(MAP_WIDTH);
  const states = shapes.map(({ state, path }) => {
    const priceCents = ranking.find((entry) => entry.id === state)?.priceCents ?? null;
    return { state, path, priceCents };
  });
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => {
      const state = findStateAt(shapes, point, mapWidth);
      if (state) onOpenArea(state);
    });

  return (
    <Card gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {t('prices.map.title')}
      </AppText>
      <View style={styles.map} onLayout={(event) => setMapWidth(event.nativeEvent.layout.width)}>
        <GestureDetector gesture={tapGesture}>
          <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
              {states.map(({ state, path, priceCents }) => (
                <Path
                  key={state}
                  d={path}
                  fillRule="evenodd"
                  fill={priceCents === null ? colors.border : colors.accent}
                  fillOpacity={priceCents === null ? 1 : getShadeOpacity(priceCents, ranking)}
                  stroke={colors.surface}
                  strokeLinejoin="round"
                />
              ))}
            </Svg>
          </View>
        </GestureDetector>
        {states.map(({ state, priceCents }) => (
          <StateLabel
            key={state}
            state={state}
            priceCents={priceCents}
            mapWidth={mapWidth}
            onPress={() => onOpenArea(state)}
          />
        ))}
      </View>
      <ShadeLegend />
    </Card>
  );
}

interface StateLabelProps {
  state: StateCode;
  priceCents: number | null;
  mapWidth: number;
  onPress: () => void;
}

function StateLabel({ state, priceCents, mapWidth, onPress }: StateLabelProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatPrice } = useFormatters();
  const styles = useStyles();
  const { x, y } = getLabelOffset(state, mapWidth);
  const spokenPrice = priceCents === null ? t('prices.sparse.title') : formatPrice(priceCents);

  // Unlike `left`, a transform is not mirrored in a right-to-left layout.
  return (
    <Touchable
      aria-label={`${t(`common.states.${state}`)}: ${spokenPrice}`}
      hitSlop={SPACING.sm}
      onPress={onPress}
      style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}
    >
      <AppText variant="figureSmall" allowFontScaling={false} style={styles.labelText}>
        {priceCents === null ? '–' : formatAmount(priceCents)}
      </AppText>
    </Touchable>
  );
}

function ShadeLegend(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row aria-hidden gap="sm" justify="center">
      <AppText variant="caption" color="textMuted">
        {t('prices.map.cheaper')}
      </AppText>
      <Row style={styles.shades}>
        {SHADE_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.shade, { opacity }]} />
        ))}
      </Row>
      <AppText variant="caption" color="textMuted">
        {t('prices.map.dearer')}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, elevation }) => ({
  map: { width: '100%', aspectRatio: MAP_WIDTH / MAP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: {
    ...elevation.card,
    position: 'absolute',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  labelText: { fontSize: 11 },
  shades: { borderRadius: RADII.pill, overflow: 'hidden' },
  shade: { width: 16, height: 8, backgroundColor: colors.accent },
}));
