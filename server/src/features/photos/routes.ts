import { fieldRefusal, LIMITS, photoInput, photoQuery, Refusal } from '@tierwalk/domain';
import { Download } from '../../http/download';
import { route, type Route } from '../../http/route';
import type { Services } from '../../services';
import { savePhoto } from './savePhoto';
import { visibleBlobKey } from './visibility';

export const photoRoutes = ({ photos }: Services): Route[] => [
  route({
    method: 'post',
    path: '/photos',
    access: 'member',
    openWhenExpired: true,
    skipsCatchUp: true,
    upload: {
      maxBytes: LIMITS.photoBytes,
      tooLarge: `A photo may be at most ${LIMITS.photoBytes / 2 ** 20} MB. Make it smaller first.`,
    },
    input: photoInput,
    handler: async (context, input) => {
      if (!context.file) throw fieldRefusal('invalid', 'file', 'Send the photo in the part named “file”.');
      return savePhoto(context, photos, input, context.file.buffer);
    },
  }),
  route({
    method: 'get',
    path: '/photos/:id',
    access: 'member',
    skipsCatchUp: true,
    input: photoQuery,
    handler: async (context, { size }) => {
      const body = await photos.read(await visibleBlobKey(context, context.id), size);
      if (!body) throw new Refusal('photo_lost');
      return new Download({ type: 'image/jpeg', body });
    },
  }),
];
