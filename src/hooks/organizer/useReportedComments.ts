import { useAccount } from '../../contexts/AccountContext';
import { listReportedComments, type ReportedComment } from '../../services/api/moderation';
import { organizerKeys } from '../../services/query/organizerKeys';
import { type PagedQuery, usePagedQuery } from '../usePagedQuery';

export function useReportedComments(): PagedQuery<ReportedComment> {
  const { http } = useAccount();
  return usePagedQuery({
    queryKey: organizerKeys.reports,
    fetchPage: cursor => listReportedComments(http, cursor),
  });
}
