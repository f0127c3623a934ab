import type { Translation } from '../../i18n/resources';
import type { StackParams } from '../../routes';

export type LegalPage = StackParams['Legal']['page'];

export interface LegalSection {
  name: keyof Translation['legal']['sections'];
  /** A host and path, opened over HTTPS. */
  website?: string;
}

export const LEGAL_PAGES: Record<LegalPage, { showsOperator: boolean; sections: LegalSection[] }> = {
  imprint: { showsOperator: true, sections: [{ name: 'contact' }, { name: 'accuracy' }] },
  privacy: {
    showsOperator: true,
    sections: [
      { name: 'account' },
      { name: 'visibility' },
      { name: 'device' },
      { name: 'security' },
      { name: 'transfers' },
      { name: 'retention' },
      { name: 'rights' },
    ],
  },
  communityRules: {
    showsOperator: false,
    sections: [{ name: 'honesty' }, { name: 'respect' }, { name: 'photos' }, { name: 'spam' }, { name: 'moderation' }],
  },
  credits: {
    showsOperator: false,
    sections: [
      { name: 'shops', website: 'openstreetmap.org/copyright' },
      { name: 'boundaries', website: 'www.bkg.bund.de' },
      { name: 'towns', website: 'geonames.org' },
      { name: 'fonts', website: 'openfontlicense.org' },
      { name: 'icons', website: 'lucide.dev/license' },
    ],
  },
};
