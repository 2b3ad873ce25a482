import { createContext, useContext } from 'react';
import { t } from '../../language';
import { useTheme } from '../../theme';
import { Tag } from '../common/chips';
import { IconButton } from '../common/iconButton';

/** A case's `content`, and while staff may choose among it, `remove(id)`. */
export const RemovalContext = createContext({ content: [] });

/** Beside one piece of evidence, so that removing it takes no tap to choose it. */
export function RemoveButton({ id, name, style }) {
  const { colors } = useTheme();
  const { content, remove } = useContext(RemovalContext);
  const item = content.find((it) => it.id === id);
  if (item?.removed)
    return <Tag tone="danger" label={t('caseFile.removed')} style={[{ flexShrink: 0 }, style]} />;
  if (!item || !remove) return null;
  return (
    <IconButton
      icon="trash-outline"
      label={t('caseFile.removeItem', { name })}
      size={20}
      color={colors.dangerDark}
      onPress={() => remove(id)}
      style={style}
    />
  );
}
