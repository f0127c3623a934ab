import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requestLocationPermission } from '../../catalog/locationStore';
import { Button } from '../../components/controls/Button';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useBackHandler } from '../../components/overlays/useBackHandler';
import { useServices } from '../../services/appServices';
import { useSettingsStore, type OnboardingStep } from '../../session/settingsStore';
import { createStylesHook, RADII, SPACING } from '../../theme';
import { OnboardingHero } from './OnboardingHero';
import { LanguageStep, LocationStep, PermissionStep } from './OnboardingSteps';

const STEPS: OnboardingStep[] = ['language', 'location', 'permission'];

/** App Store guideline 5.1.1: the screen before a permission prompt has one neutral button, which opens the prompt. */
const CAN_SKIP_PERMISSION = Platform.OS !== 'ios';

function setStepIndex(stepIndex: number): void {
  useSettingsStore.setState({ onboardingStep: STEPS[stepIndex] ?? 'complete' });
}

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { location } = useServices();
  const step = useSettingsStore((settings) => settings.onboardingStep);
  const stepIndex = STEPS.indexOf(step);

  function showNextStep(): void {
    setStepIndex(stepIndex + 1);
  }

  const permissionRequest = useMutation({
    mutationFn: () => requestLocationPermission(location),
    onSettled: showNextStep,
  });
  useBackHandler(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  return (
    <Column isFlexible>
      <StatusBar style="dark" />
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <OnboardingHero motif={step === 'language' ? 'dishes' : 'location'} />
        <Column gap="lg" style={styles.step}>
          {step === 'language' && <LanguageStep />}
          {step === 'location' && <LocationStep />}
          {step === 'permission' && <PermissionStep />}
        </Column>
      </ScrollView>
      <Column style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
        <Row
          accessible
          role="progressbar"
          aria-label={t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length })}
          gap="md"
          style={styles.progress}
        >
          {STEPS.map((name, index) => (
            <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
          ))}
        </Row>
        {step === 'permission' && CAN_SKIP_PERMISSION ? (
          <>
            <Button
              label={t('onboarding.permission.allow')}
              icon={LocateFixed}
              isLoading={permissionRequest.isPending}
              onPress={permissionRequest.mutate}
            />
            <Button label={t('onboarding.permission.skip')} variant="plain" onPress={showNextStep} />
          </>
        ) : (
          <Button
            label={t('common.actions.continue')}
            isLoading={permissionRequest.isPending}
            onPress={step === 'permission' ? permissionRequest.mutate : showNextStep}
          />
        )}
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  step: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.screen },
  progress: { paddingVertical: SPACING.lg },
  segment: { flex: 1, height: 3, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
  reachedSegment: { backgroundColor: colors.accent },
}));
