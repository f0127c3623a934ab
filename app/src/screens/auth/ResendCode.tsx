import { LIMITS, SECOND_MS } from '@drehpunkt/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCallableMutation } from '../../api/useCallableMutation';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { showErrorToast, showToast } from '../../components/overlays/toastStore';
import { useTheme } from '../../theme';

/** Counts from the clock, because timers pause while the user is in their mail app. */
function useCountdown(durationSeconds: number): { remainingSeconds: number; restartCountdown: () => void } {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const elapsedSeconds = Math.max(0, Math.floor((nowMs - startedAtMs) / SECOND_MS));

  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return { remainingSeconds: durationSeconds - elapsedSeconds, restartCountdown: () => setStartedAtMs(Date.now()) };
}

export function ResendCode({ email, onSent }: { email: string; onSent: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors, language } = useTheme();
  const codeRequest = useCallableMutation('requestSignInCode');
  const { remainingSeconds, restartCountdown } = useCountdown(LIMITS.signInCodeIntervalSeconds);

  function handleSuccess(): void {
    restartCountdown();
    showToast(t('auth.code.resent'));
    onSent();
  }

  if (codeRequest.isPending) {
    return <ActivityIndicator aria-busy aria-label={t('common.loading')} color={colors.accentText} />;
  }
  if (remainingSeconds > 0) {
    return (
      <AppText variant="caption" color="textMuted">
        {t('auth.code.resendIn', { seconds: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <TextButton
      label={t('auth.code.resend')}
      onPress={() => codeRequest.mutate({ email, language }, { onSuccess: handleSuccess, onError: showErrorToast })}
    />
  );
}
