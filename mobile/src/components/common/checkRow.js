import { useTheme } from '../../theme';
import { Icon } from './icon';
import { ListRow } from './listRow';

export function CheckRow({ label, value, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="checkbox"
      aria-checked={value}
      title={label}
      left={
        <Icon
          name={value ? 'checkbox' : 'square-outline'}
          size={26}
          color={value ? colors.brand : colors.border}
        />
      }
      right={null}
      onPress={() => onChange(!value)}
    />
  );
}
