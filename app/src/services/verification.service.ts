import type { Page } from '@naranhi/domain/api/page';
import { verificationApi } from '@naranhi/domain/verification/api';
import type {
  Application,
  Business,
  Verification,
} from '@naranhi/domain/verification/verification';

import { call } from '../api/client';
import type { LocalPhoto } from '../device/photoPicker';
import { uploadPhoto } from './uploads.service';

export async function fetchMyApplication(): Promise<Verification | null> {
  return (await call(verificationApi.mine)).latest;
}

export async function applyForVerification(
  business: Business,
  licence: LocalPhoto,
): Promise<Verification> {
  const { id: uploadId } = await uploadPhoto('licence', licence);
  return call(verificationApi.apply, { body: { ...business, uploadId } });
}

export function fetchApplications(cursor?: string): Promise<Page<Application>> {
  return call(verificationApi.queue, { query: { cursor } });
}

export function approveApplication(id: string): Promise<Verification> {
  return call(verificationApi.approve, { id });
}

export function rejectApplication(id: string, reason: string): Promise<Verification> {
  return call(verificationApi.reject, { id, body: { reason } });
}
