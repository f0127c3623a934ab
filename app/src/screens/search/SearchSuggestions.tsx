import { createTownResult, type SearchResult } from '@drehpunkt/domain';
import { listTowns } from '@drehpunkt/domain/src/geography/towns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { clearRecentSearches, useRecentSearchStore } from '../../catalog/search/recentSearchStore';
import { Chip } from '../../components/controls/Chip';
import { TextButton } from '../../components/controls/TextButton';
import { ListCard } from '../../components/layout/ListCard';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { SPACING } from '../../theme';
import { SearchResultRow } from './SearchResultRow';

const SUGGESTED_CITY_COUNT = 12;

export function SearchSuggestions({ onSelect }: { onSelect: (result: SearchResult) => void }): ReactNode {
  const { t } = useTranslation();
  const recentResults = useRecentSearchStore((state) => state.results);
  const largestCities = listTowns().slice(0, SUGGESTED_CITY_COUNT).map(createTownResult);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {recentResults.length > 0 && (
        <Section
          title={t('search.recent')}
          variant="overline"
          trailing={
            <TextButton label={t('search.clearRecent')} onPress={clearRecentSearches} style={styles.clearButton} />
          }
        >
          <ListCard>
            {recentResults.map((result) => (
              <SearchResultRow key={`${result.kind}/${result.id}`} result={result} onSelect={onSelect} />
            ))}
          </ListCard>
        </Section>
      )}
      <Section title={t('search.largestCities')} variant="overline">
        <Row gap="sm" isWrapping>
          {largestCities.map((city) => (
            <Chip key={city.id} label={city.name} onPress={() => onSelect(city)} />
          ))}
        </Row>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.lg,
    paddingBottom: 2 * SPACING.xxl,
  },
  clearButton: { marginVertical: -SPACING.md },
});
