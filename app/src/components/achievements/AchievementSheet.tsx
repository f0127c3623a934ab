import type { AchievementCode, AchievementProgress } from '@drehpunkt/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEarnedAchievement } from '../../api/profiles';
import { useFormatters } from '../../i18n/formatters';
import { Button } from '../controls/Button';
import { Tag } from '../display/Tag';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Sheet } from '../overlays/Sheet';
import { AchievementBadge } from './AchievementBadge';
import { AchievementDescription } from './AchievementDescription';
import { AchievementProgressBar } from './AchievementProgressBar';

interface AchievementSheetProps {
  userId: string;
  progress: AchievementProgress;
  isOpen: boolean;
  onClose: () => void;
}

export function AchievementSheet({ userId, progress, isOpen, onClose }: AchievementSheetProps): ReactNode {
  const { t } = useTranslation();
  const { code } = progress.achievement;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`achievements.titles.${code}`)}
      footer={<Button label={t('common.actions.done')} variant="secondary" onPress={onClose} />}
    >
      <Column gap="lg" align="center">
        <AchievementBadge code={code} isEarned={progress.isEarned} size={128} />
        <AchievementDescription code={code} />
        {progress.isEarned && <EarnedTag userId={userId} code={code} />}
      </Column>
      {!progress.isEarned && (
        <Card>
          <AchievementProgressBar label={t('achievements.progress')} progress={progress} />
        </Card>
      )}
    </Sheet>
  );
}

/** Omits the date while it loads and when it is unavailable offline. */
function EarnedTag({ userId, code }: { userId: string; code: AchievementCode }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data } = useEarnedAchievement(userId, code);
  const label = data
    ? t('achievements.earnedOn', { date: formatDate(data.earnedAtMs, 'date') })
    : t('achievements.earned');

  return <Tag tone="success" icon={Check} label={label} />;
}
