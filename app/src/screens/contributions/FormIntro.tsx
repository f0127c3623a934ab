import type { ReactNode } from 'react';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';

export function FormIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
    </Column>
  );
}
