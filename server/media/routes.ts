import { randomUUID } from 'node:crypto';
import { DAY, LIMITS, PHOTO_WIDTHS } from '@campus/contract';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Services } from '../context';
import { idempotencyKeyOf } from '../http/idempotency';
import { found, invalid, Refusal } from '../http/refusal';
import { Routes } from '../http/routes';
import { callOf, runWrite } from '../http/writes';
import { canSeePhoto, photoUrlOf, recordUpload } from './photos';
import { oversizedPhoto, renderPhoto, unsupportedPhoto } from './render';

const ONE_FILE = 'Send one photo as multipart form data, in a part named file';

/** The one file of a multipart body, read to the body's end so that a cut body is noticed. */
async function readUpload(request: FastifyRequest): Promise<Buffer> {
  if (!request.isMultipart()) throw unsupportedPhoto(ONE_FILE);
  let upload: Buffer | undefined;
  try {
    for await (const part of request.files()) {
      const content = await part.toBuffer();
      if (part.file.truncated) throw oversizedPhoto(`${LIMITS.photoBytes / 2 ** 20} MB`);
      if (part.fieldname === 'file') upload = content;
    }
  } catch (error) {
    throw error instanceof Refusal ? error : invalid('file', ONE_FILE);
  }
  if (!upload?.length) throw invalid('file', ONE_FILE);
  return upload;
}

/** The files are made first: the write is then short, and no row ever names a missing file. */
async function uploadPhoto(services: Services, request: FastifyRequest): Promise<{ url: string }> {
  const upload = await readUpload(request);
  const key = idempotencyKeyOf(request, upload);
  const id = randomUUID();
  await services.photos.save(id, await renderPhoto(upload));
  try {
    const result = await runWrite(services, request.caller, { key }, (write) => recordUpload(write, id));
    const isReplay = result.url !== photoUrlOf(id);
    if (isReplay) await services.photos.remove([id]);
    return result;
  } catch (error) {
    // After any other failure the write may have been committed after all.
    if (error instanceof Refusal) await services.photos.remove([id]);
    throw error;
  }
}

const WIDTH_HINT = `Use ${PHOTO_WIDTHS.join(' or ')}`;
const sizeQuery = z.object({
  w: z.coerce.number(WIDTH_HINT).pipe(z.literal(PHOTO_WIDTHS, WIDTH_HINT)).optional(),
});

export async function mediaRoutes({ app, services }: Routes): Promise<void> {
  // In a scope of its own, so that no other route takes multipart bodies.
  await app.register(async (scope) => {
    await scope.register(multipart, {
      throwFileSizeLimit: false,
      limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
    });
    const routes = new Routes(scope, services);

    routes.custom(
      'POST',
      '/media',
      {
        summary: 'Upload a photo',
        reply: z.object({ url: z.string() }),
        status: 201,
        describe: { description: `${ONE_FILE}.`, consumes: ['multipart/form-data'] },
      },
      (request) => uploadPhoto(services, request),
    );
    routes.custom(
      'GET',
      '/media/:id',
      {
        summary: 'Get a photo',
        query: sizeQuery,
        reply: z.custom<Buffer>(),
        describe: { produces: ['image/jpeg'] },
      },
      async ({ caller, params, query }, reply) => {
        const visible = await canSeePhoto(callOf(services, caller), params.id);
        const jpeg = found(
          visible ? await services.photos.read(params.id, query.w ?? 'full') : null,
          'No such photo',
        );
        reply.type('image/jpeg').header('vary', 'authorization');
        reply.header('cache-control', `private, max-age=${(7 * DAY) / 1000}, immutable`);
        return jpeg;
      },
    );
  });
}
