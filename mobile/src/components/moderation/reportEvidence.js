import { REPORT_REASON_LABELS } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { when } from './caseWords';
import { RemoveButton } from './removeButton';

const PLACES = {
  card: 'From their card',
  conversation: 'From a conversation',
  room: 'From a room',
};
const AT_A_TIME = 3;

function Message({ message: { id, senderName, fromTarget, reported, text, sentAt } }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, !fromTarget && styles.othersLine]}>
      <View
        accessible
        style={[styles.message, !fromTarget && styles.others, reported && styles.reported]}
      >
        <AppText variant="caption" tone={reported ? 'dangerDark' : 'soft'} bold>
          {[senderName, when(sentAt), reported && 'reported'].filter(Boolean).join(' · ')}
        </AppText>
        <AppText selectable>{text}</AppText>
      </View>
      {fromTarget && <RemoveButton id={id} name={`message: ${text}`} />}
    </View>
  );
}

const wording = ({ messages }) => JSON.stringify(messages);

/** Many people may report one room message, which needs reading only once. */
const repeatsEarlier = (reports, at) =>
  reports[at].messages.length > 0 &&
  reports.slice(0, at).some((earlier) => wording(earlier) === wording(reports[at]));

function Report({ report, repeated }) {
  return (
    <Panel>
      <View>
        <AppText role="heading" aria-level={2} bold>
          {REPORT_REASON_LABELS[report.reason]}
        </AppText>
        <AppText variant="label" tone="muted">
          {PLACES[report.context]} · {when(report.createdAt)}
        </AppText>
      </View>
      {report.note ? <Notice title="The reporter wrote">{report.note}</Notice> : null}
      {repeated ? (
        <AppText tone="soft">The same messages as above.</AppText>
      ) : (
        report.messages.map((message) => <Message key={message.id} message={message} />)
      )}
    </Panel>
  );
}

export function ReportEvidence({ reports }) {
  const [shown, setShown] = useState(AT_A_TIME);
  return (
    <>
      {reports.slice(0, shown).map((report, at) => (
        <Report key={report.id} report={report} repeated={repeatsEarlier(reports, at)} />
      ))}
      {reports.length > shown && (
        <Button
          kind="ghost"
          label={`Show more reports (${reports.length - shown})`}
          onPress={() => setShown(shown * AT_A_TIME)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  othersLine: { justifyContent: 'flex-end', paddingLeft: space.huge },
  message: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  others: { borderColor: colors.tint, backgroundColor: colors.tint },
  reported: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
