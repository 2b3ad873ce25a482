import { Component } from 'react';
import { ScrollView } from 'react-native';
import { t } from '../../language';
import { themedStyles } from '../../theme';
import { useAnnounce } from './announce';
import { StateView } from './stateView';

function CrashScreen({ onRetry }) {
  const styles = useStyles();
  useAnnounce(t('states.crashed'));
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StateView
        icon="alert-circle-outline"
        title={t('states.crashed')}
        level={1}
        text={t('states.crashedText')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

/** Stands in for the app when drawing it throws. Only a class can catch that. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  retry = () => {
    this.props.onRetry();
    this.setState({ crashed: false });
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashScreen onRetry={this.retry} />;
  }
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1 },
}));
