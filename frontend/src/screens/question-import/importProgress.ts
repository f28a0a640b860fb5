import type { QuestionImport } from '@/api/questionImports';

export function getAddedCount({ publishedCount, draftCount }: QuestionImport): number {
  return publishedCount + draftCount;
}

/** 0 to 1. */
export function getProgress({ rowCount, pendingCount }: QuestionImport): number {
  return (rowCount - pendingCount) / rowCount;
}

/** Rounds down, so that 100% means finished. */
export function formatProgress(questionImport: QuestionImport): string {
  return `${Math.floor(100 * getProgress(questionImport))}%`;
}
