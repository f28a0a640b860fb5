import { stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { CommandError } from '../common/errors/command-error.js';
import { ImportReportsService } from '../question-imports/import-reports.service.js';
import type {
  FileSummary,
  ImportOptions,
  QuestionImport,
  RowRejection,
} from '../question-imports/question-imports.schemas.js';
import { QuestionImportsService } from '../question-imports/question-imports.service.js';
import type { AdminCommand } from './admin-command.js';

const USAGE = 'FILE [--publish] [--open-for-practice] [--preview]';
const PROGRESS_STEP_PERCENT = 5;

interface Arguments extends ImportOptions {
  path: string;
  isPreview: boolean;
}

export const importQuestionsCommand: AdminCommand = {
  name: 'import-questions',
  usage: USAGE,

  async run({ app, printLine }, args) {
    const { path, isPreview, ...options } = parseArguments(args);
    await assertIsFile(path);
    const importsService = app.get(QuestionImportsService);
    const reportsService = app.get(ImportReportsService);

    const staged = await importsService.stageFile({ path, name: basename(path) });
    describeFile(staged, await reportsService.getSummary(staged.id)).forEach((line) =>
      printLine(line),
    );
    const result = isPreview
      ? staged
      : await importsService.runToCompletion(staged.id, options, createProgressPrinter(printLine));
    for await (const rejections of reportsService.readRejections(staged.id)) {
      rejections.forEach((rejection) => printLine(describeRejection(rejection)));
    }
    if (isPreview) {
      await importsService.discardImport(staged.id);
    }
    if (result.status === 'failed') {
      throw new CommandError(
        `Import stopped with ${result.pendingCount} rows left; run the command again`,
      );
    }
    printLine(describeResult(result));
  },
};

function parseArguments(args: string[]): Arguments {
  const flag = { type: 'boolean', default: false } as const;
  const options = { publish: flag, 'open-for-practice': flag, preview: flag };
  try {
    const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
    const [file] = positionals;
    if (file === undefined || positionals.length > 1) {
      throw new Error(`Expected one FILE, received ${positionals.length}`);
    }
    return {
      // npm runs a script in the package's directory and names the caller's in INIT_CWD.
      path: resolve(process.env.INIT_CWD ?? '', file),
      publish: values.publish,
      openForPractice: values['open-for-practice'],
      isPreview: values.preview,
    };
  } catch (error) {
    throw new CommandError(`${(error as Error).message}\nUsage: import-questions ${USAGE}`);
  }
}

async function assertIsFile(path: string): Promise<void> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) {
    throw new CommandError(`There is no file at ${path}`);
  }
}

function describeFile({ rowCount }: QuestionImport, summary: FileSummary): string[] {
  const columns = summary.recognizedColumns.map(({ column }) => column);
  return [
    `Rows: ${rowCount}`,
    `Columns: ${columns.join(', ')}`,
    `Ignored columns: ${summary.ignoredColumns.join(', ') || 'none'}`,
    ...(summary.hasEmbeddedImages
      ? ['Warning: pictures placed in the workbook are not imported']
      : []),
    `New topics: ${summary.newTopicCount}`,
    `Rows that can only be drafts (no explanation, or status draft): ${summary.draftOnlyCount}`,
  ];
}

function createProgressPrinter(printLine: (line: string) => void): (state: QuestionImport) => void {
  let printedPercent = 0;
  return ({ rowCount, pendingCount }) => {
    const processedCount = rowCount - pendingCount;
    const percent = Math.floor((100 * processedCount) / rowCount);
    if (percent >= printedPercent + PROGRESS_STEP_PERCENT) {
      printedPercent = percent;
      printLine(`Processed ${processedCount} of ${rowCount} rows (${percent}%)`);
    }
  };
}

function describeRejection({ rowNumber, column, detail, value }: RowRejection): string {
  const location = column ? `Row ${rowNumber}, ${column}` : `Row ${rowNumber}`;
  const line = value ? `${location}: ${detail} (value: ${value})` : `${location}: ${detail}`;
  // A cell's line breaks and terminal escape sequences stay out of the output.
  return line.replace(/\p{Cc}+/gu, ' ');
}

function describeResult(result: QuestionImport): string {
  const skipped = `${result.duplicateCount} duplicates skipped, ${result.rejectedCount} rejected`;
  return result.status === 'ready'
    ? `Preview only, formulas not checked: ${result.pendingCount} to import, ${skipped}.`
    : `Done: ${result.publishedCount} published, ${result.draftCount} drafts, ${skipped}.`;
}
