import { z } from 'zod';
import { defineRoute, type Route } from '../../http/define-route.ts';
import { businessParamsSchema, idSchema } from '../../http/schemas.ts';
import { getPhotoUrl } from './photo-url.ts';
import { removePhoto, savePhoto } from './photos.ts';
import { getPhotoImage } from './repository.ts';
import { photoUploadSchema } from './schemas.ts';

export const photoRoutes: Route[] = [
  defineRoute(
    {
      operationId: 'setBusinessPhoto',
      method: 'put',
      path: '/panel/businesses/:businessId/photo',
      summary: 'Replace the photo',
      access: 'owner',
      params: businessParamsSchema,
      body: photoUploadSchema,
      bodyLimit: '12mb',
      response: z
        .object({ photoUrl: z.string().nullable() })
        .meta({ id: 'BusinessPhoto' }),
      errorCodes: ['invalid_image', 'payload_too_large'],
    },
    async ({ context, params, body }) => ({
      photoUrl: getPhotoUrl(
        await savePhoto(context.db, params.businessId, body.imageBase64),
      ),
    }),
  ),
  defineRoute(
    {
      operationId: 'deleteBusinessPhoto',
      method: 'delete',
      path: '/panel/businesses/:businessId/photo',
      summary: 'Remove the photo',
      access: 'owner',
      params: businessParamsSchema,
    },
    ({ context, params }) => removePhoto(context.db, params.businessId),
  ),
  defineRoute(
    {
      operationId: 'getPhoto',
      method: 'get',
      path: '/photos/:photoId',
      summary: "Get a business's photo",
      access: 'public',
      params: z.object({ photoId: idSchema }),
      rawContentType: 'image/jpeg',
    },
    async ({ context, params, response }) => {
      const image = await getPhotoImage(context.db, params.photoId);
      response
        .type('jpeg')
        .set('Cache-Control', 'public, max-age=31536000, immutable')
        .set('Cross-Origin-Resource-Policy', 'cross-origin')
        .send(image);
    },
  ),
];
