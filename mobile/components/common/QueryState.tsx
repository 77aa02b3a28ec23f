import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useIsOnline } from "@/hooks/use-is-online";
import { EmptyState, ErrorState, LoadingState } from "./States";

interface QueryStateProps {
  query: UseQueryResult;
  /** Such as "the team". */
  what: string;
}

/** Stands in for server data that has not come: offline, failed or on its way. */
export function QueryState({ query, what }: QueryStateProps): ReactElement {
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You are offline"
        message={`Connect to see ${what}.`}
      />
    );
  }
  return query.error ? (
    <ErrorState title={`Could not load ${what}`} error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
