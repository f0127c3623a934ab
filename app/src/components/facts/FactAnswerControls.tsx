import { SAUCES, type Amenity, type FactAnswers, type Sauce } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../controls/Button';
import { CheckboxChips } from '../controls/ChipGroups';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

interface AnswerProps {
  /** The answers of the request in progress. */
  pendingAnswers: FactAnswers | undefined;
  onAnswer: (answers: FactAnswers) => void;
}

export function AmenityAnswerButtons({
  amenity,
  pendingAnswers,
  onAnswer,
}: AnswerProps & { amenity: Amenity }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      {[true, false].map((value) => (
        <Button
          key={String(value)}
          label={value ? t('facts.yes') : t('facts.no')}
          variant="secondary"
          isCompact
          isLoading={pendingAnswers?.[amenity] === value}
          isDisabled={pendingAnswers?.[amenity] === !value}
          onPress={() => onAnswer({ [amenity]: value })}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

export function SauceAnswerChips({ pendingAnswers, onAnswer }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const [sauces, setSauces] = useState<Sauce[]>([]);

  return (
    <Column gap="md">
      <CheckboxChips
        options={SAUCES}
        getLabel={(sauce) => t(`common.sauces.${sauce}`)}
        values={sauces}
        onChange={setSauces}
      />
      <Button
        label={t('facts.send')}
        variant="secondary"
        isCompact
        isDisabled={sauces.length === 0}
        isLoading={pendingAnswers !== undefined}
        onPress={() => onAnswer({ sauces })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
