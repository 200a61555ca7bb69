import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/ServicesContext';
import { createThemedStyles } from '../theme';
import { EmptyState } from './EmptyState';

function CrashNotice({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={t('state.crashTitle')}
      message={t('state.crashMessage')}
      action={{ title: t('retry'), onPress: onRetry }}
      style={styles.notice}
    />
  );
}

class RenderErrorCatcher extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (this.state.hasError) {
      return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

/** Reports a render error in its children and offers Retry, while the rest of the app works on. */
export function ErrorBoundary({ children }) {
  const { crashReports } = useServices();
  return (
    <RenderErrorCatcher onError={error => crashReports.recordError(error)}>
      {children}
    </RenderErrorCatcher>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { backgroundColor: colors.page },
}));
