export interface MenuItem {
  label: string;
  /** Defined for a choice, which keeps the menu open. An item without it is a command and closes the menu. */
  isSelected?: boolean;
  onPress: () => void | Promise<void>;
}

export interface MenuGroup {
  title: string;
  caption?: string;
  items: MenuItem[];
}

export function createChoiceItems<Value>(
  valuesByLabel: Record<string, NoInfer<Value>>,
  selectedValue: Value,
  onSelect: (value: Value) => void,
): MenuItem[] {
  return Object.entries(valuesByLabel).map(([label, value]) => ({
    label,
    isSelected: value === selectedValue,
    onPress: () => onSelect(value),
  }));
}
