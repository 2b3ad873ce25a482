import { isAboutAge } from '@left-leaning-dating/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles } from '../../theme';
import { AppText } from '../common/appText';
import { Button } from '../common/button';
import { Tag } from '../common/chips';
import { Notice } from '../common/notice';
import { Panel } from '../common/panel';
import { dotted, when } from './caseWords';
import { RemoveButton } from './removeButton';

const AT_A_TIME = 3;

/** A message, or an idea. */
function Post({ id, kind, caption, fromTarget = true, reported = true, text }) {
  const styles = useStyles();
  const name = t('caseFile.namedText', { name: t(`caseFile.content.${kind}`), text });
  return (
    <View style={[styles.line, !fromTarget && styles.othersLine]}>
      <View
        accessible
        style={[styles.post, !fromTarget && styles.others, reported && styles.reported]}
      >
        <AppText variant="caption" tone={reported ? 'dangerDark' : 'soft'} bold>
          {dotted(caption, reported && t('caseFile.reported'))}
        </AppText>
        <AppText selectable>{text}</AppText>
      </View>
      {fromTarget && <RemoveButton id={id} name={name} />}
    </View>
  );
}

const wording = ({ messages, idea }) => JSON.stringify([messages, idea]);

/** Many people may report one post, which needs reading only once. */
const repeatsEarlier = (reports, at) =>
  (reports[at].messages.length > 0 || Boolean(reports[at].idea)) &&
  reports.slice(0, at).some((earlier) => wording(earlier) === wording(reports[at]));

const Posts = ({ report: { idea, messages } }) => (
  <>
    {idea && <Post kind="idea" {...idea} />}
    {messages.map(({ senderName, sentAt, ...message }) => (
      <Post
        key={message.id}
        kind="message"
        caption={dotted(senderName, when(sentAt))}
        {...message}
      />
    ))}
  </>
);

function Report({ report, isNew, repeated }) {
  const { byStaff, reason, context, createdAt, mostlyDismissed, note } = report;
  return (
    <Panel>
      {isNew && <Tag tone="danger" label={t('caseFile.newReport')} />}
      <View>
        <AppText role="heading" aria-level={2} bold>
          {byStaff ? t('caseFile.byStaff') : t(`reportReasons.${reason}`)}
        </AppText>
        <AppText variant="label" tone="muted">
          {dotted(t(`caseFile.from.${context}`), when(createdAt))}
        </AppText>
      </View>
      {mostlyDismissed && (
        <Notice icon="information-circle-outline">
          {t('caseFile.mostlyDismissed', mostlyDismissed)}
        </Notice>
      )}
      {note ? <Notice title={t('caseFile.reporterWrote')}>{note}</Notice> : null}
      {repeated ? (
        <AppText tone="soft">{t('caseFile.sameAsAbove')}</AppText>
      ) : (
        <Posts report={report} />
      )}
    </Panel>
  );
}

/** Reports that joined meanwhile come first and are never folded away; then those about age. */
export function ReportEvidence({ reports, isNew }) {
  const [older, setOlder] = useState(AT_A_TIME);
  const urgency = (report) => 2 * isNew(report) + isAboutAge(report.reason);
  const ordered = [...reports].sort((a, b) => urgency(b) - urgency(a));
  const shown = older + reports.filter(isNew).length;
  return (
    <>
      {ordered.slice(0, shown).map((report, at) => (
        <Report
          key={report.id}
          report={report}
          isNew={isNew(report)}
          repeated={repeatsEarlier(ordered, at)}
        />
      ))}
      {reports.length > shown && (
        <Button
          kind="ghost"
          label={t('caseFile.moreReports', { count: reports.length - shown })}
          onPress={() => setOlder(older * AT_A_TIME)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  othersLine: { justifyContent: 'flex-end', paddingLeft: space.huge },
  post: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  others: { borderColor: colors.tint, backgroundColor: colors.tint },
  reported: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
