import type { Coordinates } from '@drehpunkt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Column } from '../../../components/layout/Column';
import { Screen } from '../../../components/layout/Screen';
import { SPACING } from '../../../theme';
import { FormIntro } from '../FormIntro';
import { PositionPicker } from '../PositionPicker';

interface PositionStepProps {
  header: ReactNode;
  initialPosition: Coordinates | null;
  onConfirm: (position: Coordinates) => void;
}

export function PositionStep({ header, initialPosition, onConfirm }: PositionStepProps): ReactNode {
  const { t } = useTranslation();
  const [position, setPosition] = useState(initialPosition);

  const footer = (
    <Button
      label={t('contributions.pin.confirm')}
      isDisabled={!position}
      onPress={() => position && onConfirm(position)}
    />
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Column gap="lg" isFlexible style={styles.content}>
        <FormIntro title={t('contributions.pin.title')} message={t('contributions.hints.position')} />
        <PositionPicker initialPosition={initialPosition} onChange={setPosition} style={styles.picker} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
  picker: { flex: 1 },
});
