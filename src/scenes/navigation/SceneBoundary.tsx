import type {ReactElement, ReactNode} from 'react';

import {ErrorBoundary} from 'components/ErrorBoundary';
import {ErrorState} from 'components/ErrorState';
import {Screen} from 'components/Screen';
import {useAppSelector} from 'hooks/useStore';
import {translate} from 'i18n';

type SceneBoundaryProps = {kind: 'stack' | 'tab'; children: ReactNode};

/** Confines a rendering error to one scene, and remounts the scene when the language changes. */
export function SceneBoundary({
  kind,
  children,
}: SceneBoundaryProps): ReactElement {
  const language = useAppSelector(state => state.settings.language);
  return (
    <ErrorBoundary
      key={language}
      renderFallback={resetError => (
        <Screen kind={kind} title={translate('common.appName')}>
          <ErrorState
            title={translate('common.crash.title')}
            message={translate('common.crash.message')}
            onRetry={resetError}
          />
        </Screen>
      )}>
      {children}
    </ErrorBoundary>
  );
}
