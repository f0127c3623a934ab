import { AMENITIES, MEATS, SAUCES, type ShopFacts } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Chip } from '../controls/Chip';
import { CheckboxChips } from '../controls/ChipGroups';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Field } from '../forms/Field';
import { Column } from '../layout/Column';
import { ListCard } from '../layout/ListCard';
import { Row } from '../layout/Row';
import { AMENITY_ICONS } from './amenityIcons';

const ANSWERS = [
  { name: 'yes', answer: true },
  { name: 'no', answer: false },
  { name: 'unknown', answer: null },
] as const;

interface FactsEditorProps {
  value: ShopFacts;
  onChange: (facts: ShopFacts) => void;
}

export function FactsEditor({ value, onChange }: FactsEditorProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Column gap="xl">
      <Field label={t('common.groups.meats')}>
        <CheckboxChips
          options={MEATS}
          getLabel={(meat) => t(`common.meats.${meat}`)}
          values={value.meats}
          onChange={(meats) => onChange({ ...value, meats })}
        />
      </Field>
      <Field label={t('common.groups.sauces')}>
        <CheckboxChips
          options={SAUCES}
          getLabel={(sauce) => t(`common.sauces.${sauce}`)}
          values={value.sauces}
          onChange={(sauces) => onChange({ ...value, sauces })}
        />
      </Field>
      <Field label={t('common.groups.amenities')}>
        <AmenityList value={value} onChange={onChange} />
      </Field>
    </Column>
  );
}

function AmenityList({ value, onChange }: FactsEditorProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ListCard>
      {AMENITIES.map((amenity) => (
        <Column key={amenity} gap="sm" style={styles.amenity}>
          <Row gap="sm">
            <Icon icon={AMENITY_ICONS[amenity]} color="accentText" />
            <AppText variant="bodyStrong">{t(`common.amenities.${amenity}`)}</AppText>
          </Row>
          <Row role="radiogroup" gap="sm" isWrapping>
            {ANSWERS.map(({ name, answer }) => (
              <Chip
                key={name}
                role="radio"
                label={t(`owner.facts.${name}`)}
                accessibilityLabel={`${t(`common.amenities.${amenity}`)}: ${t(`owner.facts.${name}`)}`}
                isSelected={value[amenity] === answer}
                onPress={() => onChange({ ...value, [amenity]: answer })}
              />
            ))}
          </Row>
        </Column>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  amenity: { paddingVertical: SPACING.md },
});
