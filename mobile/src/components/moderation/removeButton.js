import { createContext, useContext } from 'react';
import { useTheme } from '../../theme';
import { IconButton } from '../common/iconButton';

/** While a case lets staff choose what to remove, a function that takes one item's id. */
export const RemovalContext = createContext(null);

/** Beside one piece of evidence, so that removing it takes no tap to choose it. */
export function RemoveButton({ id, name, style }) {
  const { colors } = useTheme();
  const remove = useContext(RemovalContext);
  if (!remove) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={`Remove ${name}`}
      size={20}
      color={colors.dangerDark}
      onPress={() => remove(id)}
      style={style}
    />
  );
}
