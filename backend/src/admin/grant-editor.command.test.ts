import { describe, expect, it } from 'vitest';

import { useTestApp } from '../../test/test-app.js';
import { grantEditorCommand } from './grant-editor.command.js';

const app = useTestApp();

async function grantEditor(identifier: string) {
  const lines: string[] = [];
  await grantEditorCommand.run({ app: app.nest, printLine: (line) => lines.push(line) }, [
    identifier,
  ]);
  return lines.join('\n');
}

describe('grant-editor', () => {
  it('grants the role by email in any letter case', async () => {
    const user = await app.createUser('student');

    await grantEditor(user.email.toUpperCase());

    expect((await user.get('/me')).body.role).toBe('editor');
  });

  it('prints the account that it changed', async () => {
    const user = await app.createUser(null);

    expect(await grantEditor(user.id)).toContain(user.email);
  });

  it('names an email that has no account', async () => {
    await expect(grantEditor('nobody@example.com')).rejects.toThrow(/nobody@example.com/);
  });
});
