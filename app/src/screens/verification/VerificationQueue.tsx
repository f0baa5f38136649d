import type { Application } from '@naranhi/domain/verification/verification';
import { type ReactElement, useState } from 'react';

import { ReasonSheet } from '../../components/form/ReasonSheet';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { ApplicationCard } from '../../components/verification/ApplicationCard';
import {
  useApplications,
  useApproveApplication,
  useRejectApplication,
} from '../../hooks/useVerification';
import { useWords } from '../../i18n/words';
import { showToast } from '../../utils/toast';

const USUAL_FAULTS = ['unreadable', 'wrongDocument', 'name', 'number'] as const;

export function VerificationQueue(): ReactElement {
  const { t } = useWords();
  const applications = useApplications();
  const approve = useApproveApplication();
  const reject = useRejectApplication();
  const [approving, setApproving] = useState<Application>();
  const [rejecting, setRejecting] = useState<Application>();

  return (
    <>
      <PagedList
        pages={applications}
        renderItem={(application) => (
          <ApplicationCard
            application={application}
            onApprove={() => setApproving(application)}
            onReject={() => setRejecting(application)}
          />
        )}
        empty={
          <EmptyState
            icon="check-decagram-outline"
            title={t('verification.queueEmpty')}
            detail={t('verification.queueEmptyDetail')}
          />
        }
      />
      {approving && (
        <ConfirmDialog
          icon="check-decagram"
          title={approving.businessName}
          detail={t('verification.approveDetail')}
          confirmLabel={t('verification.approve')}
          onConfirm={async () => {
            await approve(approving.id);
            showToast(t('verification.approved', { name: approving.businessName }));
          }}
          onClose={() => setApproving(undefined)}
        />
      )}
      {rejecting && (
        <ReasonSheet
          isDestructive
          title={rejecting.businessName}
          detail={t('verification.rejectDetail')}
          confirmLabel={t('verification.reject')}
          usualReasons={USUAL_FAULTS.map((fault) => t(`verification.faults.${fault}`))}
          draftKey={`rejectApplication.${rejecting.id}`}
          onConfirm={async (reason) => {
            await reject(rejecting.id, reason);
            showToast(t('verification.rejected', { name: rejecting.businessName }));
          }}
          onClose={() => setRejecting(undefined)}
        />
      )}
    </>
  );
}
