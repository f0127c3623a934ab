import { FUNCTIONS_REGION, getPhotoQuerySchema, uploadPhotoQuerySchema, type User } from '@drehpunkt/domain';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import type { ContextFactory, ServiceContext } from '../services/context';
import { deleteOrphanedPhotos } from '../services/media/deletePhotos';
import { getPublicPhotoUrl } from '../services/media/getPublicPhotoUrl';
import { uploadPhoto } from '../services/media/storePhoto';
import { requireActiveUser } from './authorization';
import { convertToHttpsError } from './callable';
import { createSchedule } from './schedule';

/** Shorter than the lifetime of a MediaStore URL. */
const REDIRECT_LIFETIME_SECONDS = 300;
/** Any origin is allowed, as for callables: requests carry no cookies. */
const HTTP_OPTIONS = { region: FUNCTIONS_REGION, cors: true };

type HttpResponse = Parameters<HttpsFunction>[1];

export function createMediaHandlers(
  createContext: ContextFactory,
): Record<'uploadPhoto' | 'getPhoto' | 'deleteOrphanedPhotos', HttpsFunction> {
  return {
    // Not a callable: those report no upload progress, and base64 adds a third to the size.
    uploadPhoto: onRequest({ ...HTTP_OPTIONS, memory: '1GiB', concurrency: 4 }, async (request, response) => {
      try {
        const context = createContext();
        const user = await requireUploader(request, context);
        const query = await uploadPhotoQuerySchema.validate(request.query, { stripUnknown: true });
        response.json(await uploadPhoto(context, user, query, request.rawBody ?? new Uint8Array()));
      } catch (error) {
        sendError(response, error);
      }
    }),
    getPhoto: onRequest(HTTP_OPTIONS, async (request, response) => {
      try {
        const query = await getPhotoQuerySchema.validate(request.query, { stripUnknown: true });
        const url = await getPublicPhotoUrl(createContext(), query);
        response.set('Cache-Control', `private, max-age=${REDIRECT_LIFETIME_SECONDS}`).redirect(url);
      } catch (error) {
        sendError(response, error);
      }
    }),
    deleteOrphanedPhotos: createSchedule(createContext, {
      schedule: '30 4 * * *',
      timeoutSeconds: 1800,
      service: deleteOrphanedPhotos,
    }),
  };
}

/** Authorizes the bearer token as a callable would. An invalid token counts as none. */
async function requireUploader(request: Request, context: ServiceContext): Promise<User> {
  const rawToken = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  const auth = await context.auth.verifyIdToken(rawToken).then(
    (token) => ({ uid: token.uid, token, rawToken }),
    () => undefined,
  );
  return requireActiveUser({ auth, data: null, rawRequest: request, acceptsStreaming: false }, context);
}

function sendError(response: HttpResponse, error: unknown): void {
  const httpsError = convertToHttpsError(error);
  response.status(httpsError.httpErrorCode.status).json(httpsError);
}
