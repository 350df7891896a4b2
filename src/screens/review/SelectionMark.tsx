import { Icon } from '../../components/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'selected' : 'outline'}
    />
  );
}
