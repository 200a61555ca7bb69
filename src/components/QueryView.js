import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';
import { SkeletonGroup, SkeletonRows } from './Skeleton';

/**
 * The state of a query without data: its error with Retry, or else its skeleton.
 * @param {{query: object, skeleton?: import('react').ReactNode}} props
 */
export function QueryPlaceholder({ query, skeleton = <SkeletonRows /> }) {
  if (query.error) {
    return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

/**
 * Renders a query's data, cached or fresh, under the offline banner; without data, its placeholder.
 * @template Data
 * @param {object} props
 * @param {{currentData?: Data}} props.query The result of an RTK Query hook.
 * @param {import('react').ReactNode} [props.skeleton]
 * @param {(data: Data) => import('react').ReactNode} props.children
 */
export function QueryView({ query, skeleton, children }) {
  if (query.currentData === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <OfflineBanner />
      {children(query.currentData)}
    </>
  );
}
