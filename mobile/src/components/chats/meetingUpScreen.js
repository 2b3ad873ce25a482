import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dial, shareText } from '../../gateways/sharing';
import { t } from '../../language';
import { useConfig, usePlan } from '../../store';
import { space, useTheme } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { ErrorText, Field } from '../common/field';
import { Icon } from '../common/icon';
import { ListRow } from '../common/listRow';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { Screen } from '../common/screen';
import { QueryView } from '../common/stateView';
import { toastOutcome } from '../common/toast';
import { HELP_LINES } from './helpLines';

const ADVICE = {
  public: 'people-outline',
  transport: 'bus-outline',
  drink: 'cafe-outline',
  private: 'lock-closed-outline',
  leave: 'exit-outline',
};

const PARTS = ['who', 'where', 'when'];

function Plan({ matchId, name }) {
  const [typed, setTyped] = usePlan(matchId);
  const [asked, setAsked] = useState(false);
  const [error, setError] = useState(null);
  const plan = { who: name, where: '', when: '', ...typed };
  const filled = Object.fromEntries(PARTS.map((part) => [part, plan[part].trim()]));
  const message = PARTS.every((part) => filled[part]) && t('meeting.plan.message', filled);

  async function share() {
    setAsked(true);
    if (message) setError((await shareText(message)).error);
  }

  return (
    <Panel title={t('meeting.plan.title')} style={styles.plan}>
      <AppText variant="label" tone="soft">
        {t('meeting.plan.private')}
      </AppText>
      {PARTS.map((part) => (
        <Field
          key={part}
          label={t(`meeting.plan.${part}.label`)}
          placeholder={t(`meeting.plan.${part}.example`)}
          error={asked && !filled[part] ? t(`meeting.plan.${part}.missing`) : undefined}
          value={plan[part]}
          onChangeText={(text) => setTyped((before) => ({ ...before, [part]: text }))}
        />
      ))}
      {message && (
        <Notice>
          <AppText selectable variant="label" tone="soft">
            {message}
          </AppText>
        </Notice>
      )}
      <ErrorText>{error?.message}</ErrorText>
      <Button icon="share-outline" label={t('meeting.plan.share')} onPress={share} />
    </Panel>
  );
}

function HelpLine({ id, number }) {
  const { colors } = useTheme();
  const name = t(`meeting.lines.${id}`);
  return (
    <ListRow
      title={number}
      text={name}
      spoken={t('meeting.call', { number, name })}
      right={<Icon name="call-outline" color={colors.brand} />}
      onPress={() => toastOutcome(dial(number))}
    />
  );
}

export default function MeetingUpScreen({ route }) {
  const { colors } = useTheme();
  const config = useConfig();
  return (
    <Screen title={t('meeting.title')}>
      <Panel title={t('meeting.adviceTitle')}>
        {Object.entries(ADVICE).map(([id, icon]) => (
          <View key={id} style={styles.advice}>
            <Icon name={icon} size={20} color={colors.brand} />
            <AppText variant="label" tone="soft" style={styles.fill}>
              {t(`meeting.advice.${id}`)}
            </AppText>
          </View>
        ))}
      </Panel>
      <Panel title={t('meeting.linesTitle')}>
        <QueryView query={config}>
          {({ region }) => HELP_LINES[region].map((line) => <HelpLine key={line.id} {...line} />)}
        </QueryView>
      </Panel>
      <Plan {...route.params} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plan: { gap: space.md },
  advice: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  fill: { flex: 1 },
});
