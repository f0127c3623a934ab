import type { ReportIssueRequest } from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../../api/useCallableMutation';
import { useRequestId } from '../../../api/useRequestId';
import { useFormExit } from '../../../components/forms/useFormExit';
import { showToast } from '../../../components/overlays/toastStore';
import { useServices } from '../../../services/appServices';

interface IssueReporter {
  isPending: boolean;
  error: Error | null;
  /** Closes the screen on success. */
  sendReport(content: Omit<ReportIssueRequest, 'id'>): void;
}

export function useIssueReport(hasChanges: boolean): IssueReporter {
  const { t } = useTranslation();
  const { system } = useServices();
  const getRequestId = useRequestId();
  const exitForm = useFormExit(hasChanges);
  const { isPending, error, mutate } = useCallableMutation('reportIssue');

  function closeScreen(): void {
    system.triggerHaptic('success');
    showToast(t('contributions.report.sent'));
    exitForm();
  }

  return {
    isPending,
    error,
    sendReport: (content) => mutate({ ...content, id: getRequestId(content) }, { onSuccess: closeScreen }),
  };
}
