import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { Tag } from '../display/Tag';

export function PriceTrendTag({ deltaCents, label }: { deltaCents: number; label: string }): ReactNode {
  if (deltaCents > 0) return <Tag tone="accent" icon={TrendingUp} label={label} />;
  if (deltaCents < 0) return <Tag tone="success" icon={TrendingDown} label={label} />;
  return <Tag icon={Minus} label={label} />;
}
