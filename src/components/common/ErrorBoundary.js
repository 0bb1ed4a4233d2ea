import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <Screen scroll>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ title: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
};

/** Catches a screen that fails to draw, and offers to mount its children afresh. */
export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  restart = () => {
    this.props.onRestart();
    this.setState({ crashed: false });
  };

  render() {
    return this.state.crashed ? (
      <CrashScreen onRestart={this.restart} />
    ) : (
      this.props.children
    );
  }
}
