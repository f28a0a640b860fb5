import { CommandError } from '../common/errors/command-error.js';
import { idSchema } from '../common/validation/field-schemas.js';
import { emailSchema } from '../users/users.schemas.js';
import { UsersService } from '../users/users.service.js';
import type { AdminCommand } from './admin-command.js';

export const grantEditorCommand: AdminCommand = {
  name: 'grant-editor',
  usage: 'EMAIL | USER_ID',

  async run({ app, printLine }, args) {
    const [identifier] = args;
    if (identifier === undefined || args.length > 1) {
      throw new CommandError(`grant-editor takes one email or user id, received ${args.length}`);
    }
    const usersService = app.get(UsersService);
    const user = await usersService.grantEditorRole(await resolveUserId(usersService, identifier));
    printLine(`${user.displayName} <${user.email}> (${user.id}) is now an editor.`);
  },
};

async function resolveUserId(usersService: UsersService, identifier: string): Promise<string> {
  const id = idSchema.safeParse(identifier);
  if (id.success) {
    return id.data;
  }
  const email = emailSchema.safeParse(identifier);
  const user = email.success ? await usersService.findUserByEmail(email.data) : undefined;
  if (!user) {
    throw new CommandError(`No account has the email ${identifier}. Register it in the app first.`);
  }
  return user.id;
}
