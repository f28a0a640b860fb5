import type { RouteCases } from '../route-case.js';
import { ACCOUNT_CASES } from './account-cases.js';
import { ATTEMPT_CASES } from './attempt-cases.js';
import { CATALOG_CASES } from './catalog-cases.js';
import { DOUBT_CASES } from './doubt-cases.js';
import { NCERT_CASES } from './ncert-cases.js';
import { PEOPLE_CASES } from './people-cases.js';
import { QUESTION_CASES } from './question-cases.js';
import { STUDY_CASES } from './study-cases.js';

/** Every route with a valid input and the status that each caller gets. A new route adds its row. */
export const ROUTE_CASES: RouteCases = {
  ...ACCOUNT_CASES,
  ...ATTEMPT_CASES,
  ...CATALOG_CASES,
  ...DOUBT_CASES,
  ...NCERT_CASES,
  ...PEOPLE_CASES,
  ...QUESTION_CASES,
  ...STUDY_CASES,
};
