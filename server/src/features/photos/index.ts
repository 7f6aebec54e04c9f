import multipart from '@fastify/multipart';
import { after, DAY_MS, HOUR_MS, id, routes } from '@multiservice/domain';
import { and, eq, isNull, lte, or, type SQL } from 'drizzle-orm';
import { orNotFound, Refusal } from '../../shared/refusal';
import type { Server, Tx } from '../../shared/server';
import { lockCaller } from '../accounts';
import { photos } from './tables';
import { readUpload, UPLOAD_LIMITS } from './upload';

const PREFIX = '/photos/';
const UNUSED_MS = DAY_MS;

function ownPhoto(userId: string, url: string): SQL | undefined {
  const photoId = url.startsWith(PREFIX) && id.safeParse(url.slice(PREFIX.length)).data;
  return photoId ? and(eq(photos.id, photoId), eq(photos.userId, userId)) : undefined;
}

/** Keeps one of the user's own uploads for a purpose. A document never becomes public. */
export async function keepPhoto(
  tx: Tx,
  userId: string,
  { url, use, field }: { url: string; use: 'document' | 'catalog'; field: string },
): Promise<void> {
  const isOwn = ownPhoto(userId, url);
  const kept =
    isOwn &&
    (await tx.db
      .update(photos)
      .set({ use })
      .where(and(isOwn, or(isNull(photos.use), eq(photos.use, use))))
      .returning({ id: photos.id }));
  if (!kept?.length) throw Refusal.of(field, 'photo_unknown');
}

export async function discardPhoto(tx: Tx, userId: string, url: string): Promise<void> {
  const isOwn = ownPhoto(userId, url);
  if (isOwn) await tx.db.delete(photos).where(isOwn);
}

export function installPhotos(server: Server): void {
  const { db, http, sweeps } = server;
  void http.fastify.register(multipart, { limits: UPLOAD_LIMITS });

  http.handle(routes.uploadPhoto, async ({ user, request }) => {
    server.limiter.take('photosPerUser', user.id);
    const jpeg = await readUpload(request);
    return server.transact(async (tx) => {
      await lockCaller(tx, user.id);
      const [photo] = await tx.db
        .insert(photos)
        .values({ userId: user.id, jpeg, createdAt: tx.now })
        .returning({ id: photos.id });
      return { url: PREFIX + photo!.id };
    });
  });

  http.handle(routes.photo, async ({ user, params, reply }) => {
    const isReviewer = user.role === 'admin' && user.status === 'active';
    const mayView = isReviewer
      ? undefined
      : or(eq(photos.userId, user.id), eq(photos.use, 'catalog'));
    const [found] = await db
      .select()
      .from(photos)
      .where(and(eq(photos.id, params.photoId), mayView));
    const { jpeg, use } = orNotFound(found);
    if (use === 'catalog') reply.header('cache-control', 'private, max-age=86400');
    reply.type('image/jpeg');
    return jpeg;
  });

  sweeps.every(HOUR_MS, 'purge photos', async () =>
    db
      .delete(photos)
      .where(and(isNull(photos.use), lte(photos.createdAt, after(server.now, -UNUSED_MS)))),
  );
}
