import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { Column } from '../layout/Column';
import { useModalStore } from './modalStore';

/** Renders modals above `children`, which are hidden from screen readers while one is open. */
export function ModalProvider({ children }: { children: ReactNode }): ReactNode {
  const hasOpenModal = useModalStore(({ modalIds }) => modalIds.length > 0);

  // A collapsable parent would detach the native screens whenever `aria-hidden` changes.
  return (
    <PortalProvider>
      <Column collapsable={false} aria-hidden={hasOpenModal} isFlexible>
        {children}
      </Column>
    </PortalProvider>
  );
}
