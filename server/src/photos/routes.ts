import { readFile, rm } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { createPageSchema, textSchema } from '@saltbush/core/api/common';
import { photoSchema, photoSizeSchema } from '@saltbush/core/api/photos';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { findRequestUser, requireUser } from '../auth/sessions';
import type { ServerContext } from '../context';
import { ignoreMissingFile } from '../files';
import type { App } from '../http/server';
import { disableCaching } from '../submissions/caching';
import { pageQuerySchema } from '../submissions/pagination';
import { requireAuthor } from '../submissions/posting-access';
import { createUploadPath, getPhotoPath } from './files';
import { listOwnPoiPhotos } from './repository';
import { createPhotoNotFoundError, deletePhoto, requirePhotoAccess, savePhoto } from './service';
import { explainWriteError, requireDiskSpace, requireQuota } from './storage-limits';
import { readUploadForm, uploadFormSchema } from './upload-form';

async function registerUploadRoute(scope: App, context: ServerContext): Promise<void> {
  await scope.register(multipart);
  const uploadPaths = new WeakMap<FastifyRequest['raw'], string>();
  // The session is checked first, so that no signed-out request is written to disk.
  scope.addHook('preValidation', async (request) => {
    const user = await requireUser(context, request);
    await requireDiskSpace(context);
    try {
      const uploadPath = await createUploadPath(context, user.id);
      uploadPaths.set(request.raw, uploadPath);
      request.body = await readUploadForm(request, uploadPath);
    } catch (error) {
      throw explainWriteError(error);
    }
  });
  scope.addHook('onSend', async (request) => {
    const uploadPath = uploadPaths.get(request.raw);
    if (uploadPath) await rm(uploadPath, { force: true });
  });
  scope.post(
    '/photos',
    {
      schema: {
        summary: 'Upload a photo',
        consumes: ['multipart/form-data'],
        body: uploadFormSchema,
        response: { 200: photoSchema },
      },
    },
    async (request) => {
      // A trip's photos are its owner's backup, which a suspension does not stop.
      const owner = await (request.body.tripId ? requireUser : requireAuthor)(context, request);
      return savePhoto(context, owner.id, request.body);
    },
  );
}

export async function registerPhotoRoutes(app: App, context: ServerContext): Promise<void> {
  await app.register((scope: App) => registerUploadRoute(scope, context));

  app.get(
    '/photos/:remoteKey',
    {
      schema: {
        summary: 'A photo as a JPEG; 404 for a caller who may not see it',
        params: z.object({ remoteKey: textSchema }),
        querystring: z.object({ size: photoSizeSchema.default('full') }),
      },
    },
    async (request, reply) => {
      const { remoteKey } = request.params;
      const { size } = request.query;
      const { ownerId, isPublic } = await requirePhotoAccess(
        context,
        remoteKey,
        await findRequestUser(context, request),
      );
      // A public photo can be withdrawn at any time, so every reuse is revalidated.
      const etag = `"${remoteKey}.${size}"`;
      reply.headers({ etag, 'cache-control': isPublic ? 'private, no-cache' : 'private, no-store' });
      if (request.headers['if-none-match'] === etag) return reply.status(304).send();
      const image = await ignoreMissingFile(readFile(getPhotoPath(context, { ownerId, remoteKey }, size)));
      if (!image) throw createPhotoNotFoundError();
      return reply.type('image/jpeg').send(image);
    },
  );

  app.get(
    '/account/photos',
    {
      onRequest: disableCaching,
      schema: {
        summary: 'The caller’s POI photos, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(photoSchema) },
      },
    },
    async (request) =>
      listOwnPoiPhotos(context.database, (await requireUser(context, request)).id, request.query),
  );

  app.get(
    '/account/photo-storage',
    {
      onRequest: disableCaching,
      schema: {
        summary: '204 when the caller can upload another photo; otherwise the error that an upload would get',
      },
    },
    async (request, reply) => {
      await requireQuota(context, (await requireUser(context, request)).id);
      await requireDiskSpace(context);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/account/photos/:id',
    { schema: { summary: 'Delete one of the caller’s photos', params: photoSchema.pick({ id: true }) } },
    async (request, reply) => {
      await deletePhoto(context, (await requireUser(context, request)).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
