import type { ReactElement, ReactNode } from 'react';

import { isWorthRetrying, Unreachable } from '../../api/failures';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';
import { isWithheld, type Loading } from '../../utils/loading';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Spinner } from './Waiting';

interface Props<Data> {
  query: Loading<Data>;
  children(data: Data): ReactNode;
  /** Shown during the first load, in place of the spinner. */
  skeleton?: ReactElement;
}

/** Draws a query's data, or else says why there is none. */
export function Loaded<Data>({ query, children, skeleton }: Props<Data>): ReactElement {
  if (query.data === undefined || isWithheld(query)) {
    return <NotLoaded query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleBanner query={query} />
      {children(query.data)}
    </>
  );
}

export function NotLoaded({ query, skeleton }: Omit<Props<unknown>, 'children'>): ReactElement {
  const { t, explain } = useWords();
  if (!query.error) return skeleton ?? <Spinner />;
  if (isWithheld(query)) return <EmptyState icon="eye-off-outline" title={explain(query.error)} />;
  return (
    <EmptyState
      icon={query.error instanceof Unreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      detail={explain(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Offline, the screen's own banner has said it already. */
export function StaleBanner({ query }: { query: Loading<unknown> }): ReactElement | null {
  const { t } = useWords();
  const isOnline = useIsOnline();
  if (!isOnline || query.data === undefined || !isWorthRetrying(query.error)) return null;
  return (
    <Banner
      icon="alert-outline"
      message={t('common.refreshFailed')}
      onRetry={() => void query.refetch()}
    />
  );
}
