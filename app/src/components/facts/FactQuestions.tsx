import type { FactAnswers } from '@drehpunkt/domain';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Banner } from '../display/Banner';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { ErrorBanner } from '../states/ErrorBanner';
import { AmenityAnswerButtons, SauceAnswerChips } from './FactAnswerControls';
import { useFactQuestions } from './useFactQuestions';

/** Asks for unknown facts of a shop, one at a time. Renders nothing when there is nothing to ask. */
export function FactQuestions({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const questions = useFactQuestions(shopId);
  const { fact, pendingAnswers } = questions;

  if (!fact) {
    if (!questions.hasAnswered) return null;
    return (
      <Banner
        tone="success"
        icon={HeartHandshake}
        title={t('facts.thanks.title')}
        message={t('facts.thanks.message')}
      />
    );
  }

  const answerProps = { pendingAnswers, onAnswer: (answers: FactAnswers) => questions.answerQuestion(fact, answers) };
  return (
    <Card gap="md">
      <Row gap="md" justify="space-between">
        <AppText variant="overline" color="accentText">
          {t('facts.progress', { number: questions.questionNumber, total: questions.questionCount })}
        </AppText>
        {!pendingAnswers && (
          <TextButton
            label={t('facts.skip')}
            color="textMuted"
            onPress={() => questions.skipQuestion(fact)}
            style={styles.skip}
          />
        )}
      </Row>
      <AppText variant="heading" aria-live="polite">
        {t(`facts.questions.${fact}`)}
      </AppText>
      {fact === 'sauces' ? (
        <SauceAnswerChips {...answerProps} />
      ) : (
        <AmenityAnswerButtons amenity={fact} {...answerProps} />
      )}
      <ErrorBanner error={questions.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  skip: { flexShrink: 0, alignItems: 'flex-end', marginVertical: -SPACING.lg },
});
