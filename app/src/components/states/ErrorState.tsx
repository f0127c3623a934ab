import { getErrorCode } from '@drehpunkt/domain';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/translateError';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const content =
    getErrorCode(error) === 'offline'
      ? { icon: WifiOff, title: t('common.offline.title'), message: t('common.offline.message') }
      : { icon: TriangleAlert, title: t('common.loadFailed'), message: translateError(t, error) };

  return (
    <EmptyState artwork="plate" isCompact={isCompact} {...content}>
      <Button label={t('common.actions.retry')} variant={isCompact ? 'secondary' : 'primary'} onPress={onRetry} />
    </EmptyState>
  );
}
