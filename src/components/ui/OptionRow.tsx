import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface OptionRowProps extends Omit<RowProps, 'trailing'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role, isSelected, onPress, ...rowProps }: OptionRowProps) {
  const indicator = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="accent" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="track" />
  );
  return (
    <Touchable
      role={role}
      label={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Row {...rowProps} trailing={indicator} />
    </Touchable>
  );
}
