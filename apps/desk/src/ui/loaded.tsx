import { t } from '@lingui/core/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Failure } from './form.tsx';

interface Props<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error'> & { refetch: () => Promise<unknown> };
  children: (data: T) => ReactNode;
}

/** The data, with a warning above it if it could not be refreshed. */
export function Loaded<T>({ query: { data, error, refetch }, children }: Props<T>): ReactNode {
  return (
    <>
      {error && (
        <div className="failed">
          <Failure error={error} />
          <button type="button" onClick={() => void refetch()}>{t`Try again`}</button>
        </div>
      )}
      {data === undefined ? !error && <Empty>{t`Loading…`}</Empty> : children(data)}
    </>
  );
}

export function Empty({ children }: { children: ReactNode }): ReactNode {
  return <p className="empty">{children}</p>;
}
