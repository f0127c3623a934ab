import { formatOrderSentences, ORDER_LANGUAGES, type OrderLanguage } from '@drehpunkt/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { DishArtwork, TINT_BY_CATEGORY } from '../../components/artwork/DishArtwork';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { RADII, SPACING, ThemeProvider, useTheme } from '../../theme';
import { useOrderStore } from './orderStore';

/** Below this height a typical order fits without scrolling only in smaller type and without the artwork. */
const SHORT_WINDOW_HEIGHT = 700;

/** The order in large type. The screen stays on while the user waits in line. */
export function CounterCard(): ReactNode {
  // Deactivation rejects on Android when the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { colorScheme } = useTheme();
  const isCompact = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { order } = useOrderStore();
  const [language, setLanguage] = useState<OrderLanguage>('de');
  const [dishSentence, ...otherSentences] = formatOrderSentences(order, language);

  // The card takes its typeface and writing direction from its own language, not from the app's.
  return (
    <ThemeProvider colorScheme={colorScheme} language={language}>
      <SegmentedControl
        options={ORDER_LANGUAGES}
        getLabel={(option) => LANGUAGE_NAMES[option]}
        value={language}
        onChange={setLanguage}
      />
      <Card accessible accessibilityLanguage={language} style={styles.card}>
        <Column gap="xs" align="center" style={[styles.dish, { backgroundColor: TINT_BY_CATEGORY[order.category] }]}>
          {!isCompact && <DishArtwork category={order.category} size={80} />}
          <AppText variant="title" color="textOnAccent" isCentered style={!isCompact && styles.dishText}>
            {dishSentence}
          </AppText>
        </Column>
        <Column gap={isCompact ? 'sm' : 'lg'} justify="center" style={styles.ingredients}>
          {otherSentences.map((sentence) => (
            <AppText key={sentence} variant="title" isCentered style={isCompact && styles.compactText}>
              {sentence}
            </AppText>
          ))}
        </Column>
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.sm },
  dish: { padding: SPACING.md, borderRadius: RADII.field },
  dishText: { fontSize: 32, lineHeight: 38 },
  compactText: { fontSize: 24, lineHeight: 30 },
  ingredients: { flexGrow: 1, paddingVertical: SPACING.lg },
});
