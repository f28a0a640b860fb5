import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { buildQuestionCsv } from '../../test/question-import-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { withTemporaryDirectory } from '../common/table-files/temporary-directory.js';
import { importQuestionsCommand } from './import-questions.command.js';

const app = useTestApp();

async function runCommand(...args: string[]) {
  const lines: string[] = [];
  await importQuestionsCommand.run({ app: app.nest, printLine: (line) => lines.push(line) }, args);
  return lines.join('\n');
}

function importCsv(csv: string, ...flags: string[]) {
  return withTemporaryDirectory(async (directory) => {
    const path = join(directory, 'questions.csv');
    await writeFile(path, csv);
    return runCommand(path, ...flags);
  });
}

describe('import-questions', () => {
  it('publishes with --publish', async () => {
    expect(await importCsv(buildQuestionCsv([{}, {}]), '--publish')).toContain(
      'Done: 2 published, 0 drafts',
    );
  });

  it('prints its progress', async () => {
    expect(await importCsv(buildQuestionCsv([{}]))).toContain('Processed 1 of 1 rows');
  });

  it('prints each rejected row with its column and cause', async () => {
    expect(await importCsv(buildQuestionCsv([{}, { subject: '' }]))).toContain(
      'Row 3, subject: subject must not be empty',
    );
  });

  it('writes nothing with --preview', async () => {
    const csv = buildQuestionCsv([{}]);
    await importCsv(csv, '--preview');

    expect(await importCsv(csv)).toContain('1 drafts, 0 duplicates');
  });

  it('names a file that does not exist', async () => {
    await expect(runCommand('absent.csv')).rejects.toThrow(/no file at .*absent\.csv/);
  });

  it('refuses an unknown option', async () => {
    await expect(runCommand('a.csv', '--publsh')).rejects.toThrow(/--publsh/);
  });
});
