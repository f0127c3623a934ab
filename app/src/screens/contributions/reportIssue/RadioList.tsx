import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { ListCard } from '../../../components/layout/ListCard';
import { ListRow } from '../../../components/layout/ListRow';
import { useServices } from '../../../services/appServices';

interface RadioOption {
  id: string;
  title: string;
  subtitle?: string;
}

interface RadioListProps {
  options: RadioOption[];
  selectedId: string | undefined;
  onSelect: (option: RadioOption) => void;
}

export function RadioList({ options, selectedId, onSelect }: RadioListProps): ReactNode {
  const { system } = useServices();

  function selectOption(option: RadioOption): void {
    system.triggerHaptic('selection');
    onSelect(option);
  }

  return (
    <View role="radiogroup">
      <ListCard>
        {options.map((option) => {
          const isSelected = option.id === selectedId;
          const indicator = (
            <Icon icon={isSelected ? CircleCheck : Circle} size={24} color={isSelected ? 'accentText' : 'textMuted'} />
          );
          return (
            <Touchable key={option.id} role="radio" aria-checked={isSelected} onPress={() => selectOption(option)}>
              <ListRow title={option.title} subtitle={option.subtitle} trailing={indicator} />
            </Touchable>
          );
        })}
      </ListCard>
    </View>
  );
}
