import type { INestApplicationContext } from '@nestjs/common';

import { seriesInputSchema } from '../../src/catalog/series.schemas.js';
import { SeriesEditorService } from '../../src/catalog/series-editor.service.js';
import { testInputSchema } from '../../src/catalog/tests.schemas.js';
import { TestEditorService } from '../../src/catalog/test-editor.service.js';
import type { GeneratedContent } from './generate-content.js';
import { getRequired } from './get-required.js';
import type { SampleQuestion } from './load-questions.js';
import type { GeneratedQuestion } from './question-generator.js';
import { type SectionPlan, SERIES_PLANS, type TestPlan } from './series-plans.js';

export interface SampleSection extends SectionPlan {
  questions: SampleQuestion[];
}

export interface SampleTest extends TestPlan {
  id: string;
  seriesId: string;
  sections: SampleSection[];
}

export async function loadCatalog(
  app: INestApplicationContext,
  content: GeneratedContent,
  storedQuestions: Map<GeneratedQuestion, SampleQuestion>,
): Promise<SampleTest[]> {
  const tests: SampleTest[] = [];
  for (const seriesPlan of SERIES_PLANS) {
    const seriesInput = seriesInputSchema.parse({ priceInr: 0, ...seriesPlan, published: true });
    const { id: seriesId } = await app.get(SeriesEditorService).createSeries(seriesInput);

    for (const plan of seriesPlan.tests) {
      const sections = plan.sections.map((section) => ({
        ...section,
        questions: getRequired(content.sectionQuestions, section).map((question) =>
          getRequired(storedQuestions, question),
        ),
      }));
      const testInput = testInputSchema.parse({
        ...plan,
        seriesId,
        exam: seriesPlan.exam,
        kind: seriesPlan.kind,
        published: !plan.isDraft,
        sections: sections.map((section) => ({
          ...section,
          questionIds: section.questions.map((question) => question.id),
        })),
      });
      const { id } = await app.get(TestEditorService).createTest(testInput);
      tests.push({ ...plan, id, seriesId, sections });
    }
  }
  return tests;
}
