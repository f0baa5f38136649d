import { z } from 'zod';

import { PROFESSIONAL_ROLES } from '../accounts/roles';
import type { Endpoints } from '../api/endpoint';
import { pageOf, pageQuery } from '../api/page';
import { reasonInput } from '../common/text';
import { application, applicationInput, verification } from './verification';

export const verificationApi = {
  apply: {
    method: 'post',
    path: '/verifications',
    summary: 'Apply for verification with an uploaded licence',
    access: PROFESSIONAL_ROLES,
    creates: true,
    body: applicationInput,
    reply: verification,
  },
  mine: {
    method: 'get',
    path: '/me/verification',
    summary: 'Read my latest application, which is null until I apply',
    access: PROFESSIONAL_ROLES,
    reply: z.object({ latest: verification.nullable() }),
  },
  queue: {
    method: 'get',
    path: '/verifications',
    summary: 'List the applications that wait for a decision, oldest first',
    access: ['moderator'],
    query: pageQuery,
    reply: pageOf(application),
  },
  approve: {
    method: 'post',
    path: '/verifications/:id/approve',
    summary: 'Approve an application, so that its sender can send offers',
    access: ['moderator'],
    reply: verification,
  },
  reject: {
    method: 'post',
    path: '/verifications/:id/reject',
    summary: 'Reject an application with a reason. Its sender can apply again',
    access: ['moderator'],
    body: reasonInput,
    reply: verification,
  },
} as const satisfies Endpoints;
