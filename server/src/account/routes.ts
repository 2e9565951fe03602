import { userSchema } from '@saltbush/core/api/account';
import { requireUser } from '../auth/sessions';
import { deleteUser } from '../auth/user-repository';
import type { ServerContext } from '../context';
import type { App } from '../http/server';
import { deleteOwnerPhotoFiles } from '../photos/files';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.get(
    '/account',
    { schema: { summary: 'The signed-in user', response: { 200: userSchema } } },
    (request) => requireUser(context, request),
  );

  app.delete(
    '/account',
    { schema: { summary: 'Delete the account with every record and file it owns' } },
    async (request, reply) => {
      const user = await requireUser(context, request);
      await deleteUser(context, user);
      await deleteOwnerPhotoFiles(context, user.id);
      return reply.status(204).send();
    },
  );
}
