import { uploadUrl } from '@naranhi/domain/uploads/upload';
import type { Application, Verification } from '@naranhi/domain/verification/verification';

import type { QueuedVerification, VerificationRecord } from './verifications.repository';

export function verificationView(record: VerificationRecord): Verification {
  return {
    id: record.id,
    businessName: record.businessName,
    registrationNumber: record.registrationNumber,
    status: record.status,
    reason: record.reason,
    createdAt: record.createdAt,
    decidedAt: record.decidedAt,
  };
}

export function applicationView(record: QueuedVerification): Application {
  return {
    ...verificationView(record),
    licenceImageUrl: uploadUrl(record.uploadId),
    applicant: record.applicant,
  };
}
