import type { Exam } from '@/lib/labels';

export type ReportFilter = {
  exam?: Exam;
  period: 'week' | 'month' | 'quarter' | 'all';
  /** A linked student, when a mentor reads the reports. */
  studentId?: string;
};
