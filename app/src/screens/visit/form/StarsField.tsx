import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { STAR_VALUES } from '../../../components/display/Stars';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useServices } from '../../../services/appServices';
import { SPACING } from '../../../theme';
import type { VisitFormValues } from './visitFormSchema';

export function StarsField({ control }: { control: Control<VisitFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { field, fieldState } = useController({ control, name: 'stars' });
  const selectedStars = STAR_VALUES.find((stars) => stars === field.value);

  function selectStars(stars: number): void {
    system.triggerHaptic('selection');
    field.onChange(stars);
  }

  return (
    <Column gap="xs" align="center">
      <AppText role="heading" variant="title" isCentered>
        {t('visit.form.title')}
      </AppText>
      <Row role="radiogroup" aria-label={t('visit.form.title')}>
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('common.stars', { stars })}
            aria-checked={stars === selectedStars}
            onPress={() => selectStars(stars)}
            style={styles.star}
          >
            <Icon icon={Star} size={44} color={stars <= field.value ? 'accent' : 'borderStrong'} isFilled />
          </Touchable>
        ))}
      </Row>
      {fieldState.error ? (
        <AppText role="alert" aria-live="polite" variant="bodyStrong" color="danger" isCentered>
          {t('errors.stars-required')}
        </AppText>
      ) : (
        <AppText variant="bodyStrong" color={selectedStars ? 'accentText' : 'textMuted'} isCentered>
          {selectedStars ? t(`visit.form.ratings.${selectedStars}`) : t('visit.form.ratingPrompt')}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  star: { padding: SPACING.xs },
});
