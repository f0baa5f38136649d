import { uploadsApi } from '@naranhi/domain/uploads/api';

import { type Route, route } from '../http/route';
import { readUploadForm } from './multipart';
import { readImage, storeUpload } from './uploads.actions';

export const uploadRoutes: Route[] = [
  route(uploadsApi.upload, async (deps, { user, attempt, http }) =>
    storeUpload(deps, user, await readUploadForm(http.request, http.response), attempt),
  ),
  route(uploadsApi.read, async (deps, { user, id, query, http }) => {
    const image = await readImage(deps, user, id, query.size);
    http.response.type('jpeg').send(image);
  }),
];
