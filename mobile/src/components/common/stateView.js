import { ActivityIndicator, ScrollView, View } from 'react-native';
import { t } from '../../language';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { useAnnounce } from './announce';
import { AppText } from './appText';
import { Button } from './button';
import { Icon } from './icon';
import { useLargeText } from './largeText';

/** An empty, finished or failed state: what happened, and what to do next. */
export function StateView({ icon, title, level = 2, text, action, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const large = useLargeText();
  return (
    <View style={styles.state}>
      {!large && (
        <View style={styles.badge}>
          <Icon name={icon} size={36} color={colors.brand} />
        </View>
      )}
      <AppText variant="heading" aria-level={level} center>
        {title}
      </AppText>
      {text ? (
        <AppText tone="soft" center style={styles.text}>
          {text}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function Loading() {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.brand} />
    </View>
  );
}

export function Failure({ error, onRetry }) {
  const offline = error.code === 'offline';
  useAnnounce(error.message);
  return (
    <StateView
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? t('states.noConnection') : t('states.notLoaded')}
      text={error.message}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

/** Shows a query's data for as long as there is any, so a failed refresh blanks nothing. */
export function QueryView({ query, children }) {
  const styles = useStyles();
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching) {
    return (
      <ScrollView contentContainerStyle={styles.scrolling}>
        <Failure error={query.error} onRetry={() => query.refetch()} />
      </ScrollView>
    );
  }
  return <Loading />;
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.gutter,
  },
  scrolling: { flexGrow: 1 },
  badge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  text: { maxWidth: 320 },
  action: { marginTop: space.sm, minWidth: 180 },
}));
