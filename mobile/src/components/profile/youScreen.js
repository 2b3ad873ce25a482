import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { t } from '../../language';
import { useAccount, useCaseCounts, useStateName } from '../../store';
import { NAME_SCALE, space } from '../../theme';
import { AppText } from '../common/appText';
import { Avatar } from '../common/avatar';
import { Button } from '../common/button';
import { ButtonRow } from '../common/buttonRow';
import { Tag } from '../common/chips';
import { ListRow } from '../common/listRow';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { usePhotoChecks } from './hooks/usePhotoChecks';
import { PhotoNotice } from './photoNotices';
import { mainPhoto, photoState } from './photoState';
import { StaffNotice } from './staffNotice';

function QueueRow({ onPress }) {
  // Skipped while hidden, so that each visit reads the counts afresh.
  const counts = useCaseCounts({ skip: !useIsFocused() }).data;
  const open = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  const [title, waiting] = [t('you.queue.title'), t('you.queue.open', { count: open })];
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title={title}
      spoken={open ? `${title}, ${waiting}` : title}
      right={open ? <Tag label={waiting} style={styles.centred} /> : undefined}
      onPress={onPress}
    />
  );
}

function PhotoNews({ photo, number }) {
  // A moderator's removal has its own notice.
  if (photo.reason === 'removed') return null;
  if (photoState(photo) !== 'checking') return <PhotoNotice photo={photo} number={number} />;
  return (
    <Notice icon="time-outline" title={t('photos.checking.title', { number })}>
      {t('photos.checking.text')}
    </Notice>
  );
}

export default function YouScreen({ account, navigation }) {
  const inView = useIsFocused();
  // No event tells of a role that the operator gave from another process.
  useAccount({ skip: !inView, refetchOnMountOrArgChange: true });
  const { profile, photos, notices } = account;
  usePhotoChecks(photos, { inView });
  const main = mainPhoto(photos);
  const stateName = useStateName();
  const opener = (route) => () => navigation.navigate(route);
  return (
    <Screen tab title={t('you.title')}>
      {notices.map((notice) => (
        <StaffNotice key={notice.id} notice={notice} />
      ))}
      {photos.map((photo, at) => (
        <PhotoNews key={photo.id} photo={photo} number={at + 1} />
      ))}
      {profile.hidden && (
        <Notice icon="eye-off-outline" title={t('you.hidden.title')}>
          <AppText variant="label" tone="soft">
            {t('profile.hidden.meaning')}
          </AppText>
          <ButtonRow>
            <Button
              compact
              kind="ghost"
              label={t('you.hidden.change')}
              onPress={opener('Settings')}
            />
          </ButtonRow>
        </Notice>
      )}
      <Panel style={styles.portrait}>
        <Avatar ring uri={main?.url} size={120} style={styles.centred} />
        <View>
          <AppText variant="heading" center maxFontSizeMultiplier={NAME_SCALE}>
            {profile.displayName}
          </AppText>
          <AppText variant="label" tone="muted" center>
            {main ? `${account.age} · ${stateName(profile.state)}` : t('you.needsPhoto')}
          </AppText>
        </View>
        {!profile.causes?.length && !profile.answers?.length && (
          <AppText variant="label" tone="soft" center>
            {t('you.addCauses')}
          </AppText>
        )}
        <Button
          icon="create-outline"
          label={t('profile.edit.title')}
          onPress={opener('EditProfile')}
        />
      </Panel>
      <Panel>
        <ListRow icon="eye-outline" title={t('you.preview')} onPress={opener('OwnCard')} />
        <ListRow icon="settings-outline" title={t('settings.title')} onPress={opener('Settings')} />
        {account.role === 'moderator' && (
          <>
            <QueueRow onPress={opener('Queue')} />
            <ListRow
              icon="stats-chart-outline"
              title={t('health.title')}
              onPress={opener('Health')}
            />
          </>
        )}
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  portrait: { gap: space.md, paddingTop: space.xxl },
  centred: { alignSelf: 'center' },
});
