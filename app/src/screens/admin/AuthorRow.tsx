import type { ModeratedContent, ReportTarget } from '@drehpunkt/domain';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/artwork/Avatar';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Tag } from '../../components/display/Tag';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SplitRow } from '../../components/layout/SplitRow';
import { formatHandle } from '../../i18n/textFormat';
import { createContentPrompt, type PromptProps } from './prompts';

interface AuthorRowProps extends PromptProps {
  target: ReportTarget;
  author: ModeratedContent['author'];
}

/** The author of `target`, with the action that suspends or unsuspends them. */
export function AuthorRow({ target, author, openPrompt }: AuthorRowProps): ReactNode {
  const { t } = useTranslation();
  if (!author) return null;

  const handle = formatHandle(author.handle);
  const action = author.isSuspended ? 'unsuspend' : 'suspend';
  return (
    <SplitRow>
      <Row gap="sm" style={styles.author}>
        <Avatar name={author.handle} size={32} />
        <Column align="flex-start" style={styles.handle}>
          <AppText variant="label">{handle}</AppText>
          {author.isSuspended && <Tag tone="danger" icon={Ban} label={t('admin.results.suspend')} />}
        </Column>
      </Row>
      <TextButton
        label={t(`admin.actions.${action}`)}
        color={author.isSuspended ? 'accentText' : 'danger'}
        onPress={() => openPrompt(createContentPrompt(action, target, handle))}
      />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  author: { maxWidth: '100%' },
  handle: { flexShrink: 1 },
});
