import type { ReactNode } from 'react';
import { AppText } from '../display/AppText';
import { Column } from './Column';
import { SplitRow } from './SplitRow';

interface SectionProps {
  title: string;
  /** `overline` labels a group inside a form or sheet. */
  variant?: 'heading' | 'overline';
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, variant = 'heading', trailing, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <SplitRow>
        <AppText role="heading" variant={variant} color={variant === 'overline' ? 'textMuted' : 'textPrimary'}>
          {title}
        </AppText>
        {trailing}
      </SplitRow>
      {children}
    </Column>
  );
}
