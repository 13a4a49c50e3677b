import { Icon } from './Icon';
import { MenuRow, type MenuRowProps } from './MenuRow';

const ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
} as const;

interface ChoiceRowProps extends MenuRowProps {
  role?: keyof typeof ICONS;
  isSelected: boolean;
}

export function ChoiceRow({ role = 'radio', isSelected, ...props }: ChoiceRowProps) {
  const accessory = isSelected ? (
    <Icon name={ICONS[role].selected} tone="accent" />
  ) : (
    <Icon name={ICONS[role].unselected} tone="muted" />
  );
  return <MenuRow {...props} role={role} aria-checked={isSelected} accessory={accessory} />;
}
