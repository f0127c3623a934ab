import { LIMITS } from '@drehpunkt/domain';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from './ActionRow';
import { useDataExport } from './useDataExport';

export function ExportRow(): ReactNode {
  const { t } = useTranslation();
  const { exportData, isExporting } = useDataExport();

  return (
    <ActionRow
      icon={Download}
      title={t('settings.export.title')}
      subtitle={t('settings.export.subtitle', { count: LIMITS.exportLinkLifetimeDays })}
      isPending={isExporting}
      onPress={exportData}
    />
  );
}
