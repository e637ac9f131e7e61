import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { t } from '../../i18n';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface Props {
  onReset: () => Promise<void>;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          title={t('failure.crashTitle')}
          message={t('failure.crashMessage')}
          action={{
            label: t('failure.restart'),
            onPress: () => this.props.onReset().finally(() => this.setState({ hasError: false })),
          }}
        />
      </Screen>
    );
  }
}
