import { reloadAppAsync } from 'expo';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_CLASSES } from '../constants/theme';
import { i18n } from '../i18n/i18n';
import { reportError } from '../services/crash-reports';
import { Button } from './ui/Button';
import { LogoMark } from './ui/Logo';
import { ScreenHeader } from './ui/ScreenHeader';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <View role="main" className="flex-1 justify-center bg-page">
        <View role="alert" className={`gap-4 ${COLUMN_CLASSES}`}>
          <LogoMark size={56} />
          <ScreenHeader
            title={i18n.t('common.crash.title')}
            detail={i18n.t('common.crash.detail')}
          />
          <Button
            label={i18n.t('common.crash.restart')}
            icon="refresh-cw"
            onPress={() => reloadAppAsync()}
          />
        </View>
      </View>
    );
  }
}
