import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../language';
import { space, useTheme } from '../../theme';
import { Tag } from '../common/chips';
import { Icon } from '../common/icon';
import { IconButton } from '../common/iconButton';
import { useLargeText } from '../common/largeText';
import { Panel } from '../common/panel';
import { Tappable } from '../common/tappable';
import { CaseSummary, spokenSummary } from './caseSummary';
import { isEstablished } from './caseWords';

/** One case of a group, to tick or to leave out. */
export const GroupMember = memo(function GroupMember({
  moderationCase,
  chosen,
  repeated,
  onTick,
  onOpen,
}) {
  const { colors } = useTheme();
  const large = useLargeText();
  return (
    <Panel style={[styles.member, !large && styles.row]}>
      <Tappable
        role="checkbox"
        aria-checked={chosen}
        aria-label={spokenSummary(moderationCase)}
        onPress={() => onTick(moderationCase, !chosen)}
        style={[styles.tick, !large && styles.beside]}
      >
        <Icon
          name={chosen ? 'checkbox' : 'square-outline'}
          size={26}
          color={chosen ? colors.brand : colors.border}
        />
        <CaseSummary
          brief
          excerptLines={repeated ? 1 : 5}
          moderationCase={moderationCase}
          tag={
            isEstablished(moderationCase) && <Tag tone="success" label={t('group.established')} />
          }
        />
      </Tappable>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={t('group.seeCaseOf', { name: moderationCase.targetName })}
        onPress={() => onOpen(moderationCase.id)}
        style={large && styles.open}
      />
    </Panel>
  );
});

const styles = StyleSheet.create({
  member: { gap: 0, padding: space.md },
  row: { flexDirection: 'row', paddingRight: 0 },
  tick: { gap: space.sm },
  beside: { flex: 1, flexDirection: 'row' },
  open: { alignSelf: 'flex-end' },
});
