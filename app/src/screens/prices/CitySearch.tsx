import { LIMITS, type StateCode } from '@drehpunkt/domain';
import { listTowns } from '@drehpunkt/domain/src/geography/towns';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTownSearch } from '../../catalog/search/useGeoSearch';
import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/display/AppText';
import { TextField } from '../../components/forms/TextField';
import { Column } from '../../components/layout/Column';
import { ListRow } from '../../components/layout/ListRow';
import { Sheet } from '../../components/overlays/Sheet';

const SUGGESTION_COUNT = 5;
/** The height of the suggestions, so that the sheet does not shrink while the user types. */
const MIN_RESULTS_HEIGHT = 340;

interface City {
  municipalityKey: string;
  name: string;
  state: StateCode;
}

/** A button that opens a sheet in which any German city can be chosen. */
export function CitySearch({ onOpenArea }: { onOpenArea: (areaId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectCity(city: City): void {
    setIsOpen(false);
    onOpenArea(city.municipalityKey);
  }

  return (
    <>
      <IconButton icon={Search} label={t('prices.search.title')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('prices.search.title')}>
        <CitySearchForm onSelect={selectCity} />
      </Sheet>
    </>
  );
}

function CitySearchForm({ onSelect }: { onSelect: (city: City) => void }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const matches = useTownSearch(text).data?.map(({ name, location }) => ({ ...location, name }));
  const cities: City[] = text.trim() !== '' && matches ? matches : listTowns().slice(0, SUGGESTION_COUNT);

  return (
    <>
      <TextField
        icon={Search}
        label={t('prices.search.label')}
        isLabelHidden
        placeholder={t('prices.search.label')}
        value={text}
        onChangeText={setText}
        maxLength={LIMITS.nameLength}
        autoCorrect={false}
        returnKeyType="search"
      />
      <Column style={styles.results}>
        {cities.map((city) => (
          <ListRow
            key={city.municipalityKey}
            icon={MapPin}
            title={city.name}
            subtitle={t(`common.states.${city.state}`)}
            onPress={() => onSelect(city)}
          />
        ))}
        {cities.length === 0 && (
          <AppText aria-live="polite" color="textSecondary" isCentered>
            {t('prices.search.noResults', { text: text.trim() })}
          </AppText>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  results: { minHeight: MIN_RESULTS_HEIGHT },
});
