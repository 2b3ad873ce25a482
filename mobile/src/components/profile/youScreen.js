import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useAccount, useCaseCounts, useStateName } from '../../store';
import { NAME_SCALE, space } from '../../theme';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { Tag } from '../common/chips';
import { ListRow } from '../common/listRow';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { PhotoNotice } from './photoNotices';
import { mainPhoto } from './photoState';
import { StaffNotice } from './staffNotice';

function QueueRow({ onPress }) {
  // Skipped while hidden, so that each visit reads the counts afresh.
  const counts = useCaseCounts({ skip: !useIsFocused() }).data;
  const open = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="Moderation queue"
      spoken={open ? `Moderation queue, ${open} open` : 'Moderation queue'}
      right={open ? <Tag label={`${open} open`} style={styles.centred} /> : undefined}
      onPress={onPress}
    />
  );
}

export default function YouScreen({ account, navigation }) {
  // No event tells of a role that the operator gave from another process.
  useAccount({ skip: !useIsFocused(), refetchOnMountOrArgChange: true });
  const { profile, photos, notices } = account;
  const main = mainPhoto(photos);
  const stateName = useStateName();
  const opener = (route) => () => navigation.navigate(route);
  return (
    <Screen tab title="You">
      {notices.map((notice) => (
        <StaffNotice key={notice.id} notice={notice} />
      ))}
      {/* A moderator's removal has its own notice above. */}
      {photos.map(
        (photo, at) =>
          photo.reason !== 'removed' && (
            <PhotoNotice key={photo.id} photo={photo} number={at + 1} />
          ),
      )}
      {profile.hidden && (
        <Notice icon="eye-off-outline" title="Your profile is hidden">
          No one is dealt your card. Your conversations go on, and you can show it again in
          Settings.
        </Notice>
      )}
      <Panel style={styles.portrait}>
        <Avatar ring uri={main?.url} size={120} style={styles.centred} />
        <View>
          <AppText variant="heading" center maxFontSizeMultiplier={NAME_SCALE}>
            {profile.displayName}
          </AppText>
          <AppText variant="label" tone="muted" center>
            {main
              ? `${account.age} · ${stateName(profile.state)}`
              : 'You need an approved photo to meet people.'}
          </AppText>
        </View>
        <Button icon="create-outline" label="Edit profile" onPress={opener('EditProfile')} />
      </Panel>
      <Panel>
        <ListRow icon="eye-outline" title="Preview my card" onPress={opener('OwnCard')} />
        <ListRow icon="settings-outline" title="Settings" onPress={opener('Settings')} />
        {account.role === 'moderator' && <QueueRow onPress={opener('Queue')} />}
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { gap: space.md, paddingTop: space.xxl },
  centred: { alignSelf: 'center' },
});
