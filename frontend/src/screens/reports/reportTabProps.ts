import type { ReportFilter } from '@/api/reports';

export type ReportTabProps = {
  filter: ReportFilter;
  /** True for a mentor, who gets no control that opens a result, a question or a test. */
  isReadOnly: boolean;
  /** Present while an exam or a period narrows the report. */
  onClearFilters?: () => void;
};
