import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Touchable } from './Touchable';

interface DisclosureRowProps extends RowProps {
  onPress: () => void;
  /** Overrides `title` as the accessibility label. */
  label?: string;
}

/** A row that opens another screen or sheet. */
export function DisclosureRow({ onPress, label, ...rowProps }: DisclosureRowProps) {
  return (
    <Touchable label={label ?? rowProps.title} accessibilityHint={rowProps.value} onPress={onPress}>
      <Row trailing={<Icon name="chevron-forward" size={18} />} {...rowProps} />
    </Touchable>
  );
}
