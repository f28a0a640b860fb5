import type { INestApplicationContext } from '@nestjs/common';

import { Database } from '../../src/common/database/database.js';
import { type Exam, examSchema, type Subject, subjectSchema } from '../../src/common/enums.js';
import { QuestionBulkService } from '../../src/questions/question-bulk.service.js';
import { type QuestionInput, questionInputSchema } from '../../src/questions/questions.schemas.js';
import type { Topic } from '../../src/questions/topics.schemas.js';
import { TopicsService } from '../../src/questions/topics.service.js';
import { SYLLABUS } from './content/syllabus.js';
import type { SampleTopic } from './content/template.js';
import { type GeneratedContent, listQuestions } from './generate-content.js';
import { getRequired } from './get-required.js';
import type { GeneratedQuestion } from './question-generator.js';
import { replaceFigureUrls, uploadFigures } from './upload-figures.js';

export interface SampleQuestion extends QuestionInput {
  id: string;
  topic: Topic;
}

const EXAMS_BY_SUBJECT: Record<Subject, Exam[]> = {
  Physics: examSchema.options,
  Chemistry: examSchema.options,
  Mathematics: ['jeeMain', 'jeeAdvanced', 'mhtCet', 'boards'],
  Biology: ['neet', 'mhtCet', 'boards'],
};

/** Stores the topics, figures and questions, and maps each generated question to the stored one. */
export async function loadQuestions(
  app: INestApplicationContext,
  content: GeneratedContent,
): Promise<Map<GeneratedQuestion, SampleQuestion>> {
  const questions = listQuestions(content);
  const topics = await createTopics(app);
  const sources = questions.flatMap(({ text, options = [] }) => [text, ...options]);
  const figureUrls = await uploadFigures(app, sources);

  const entries = questions.map((question) => {
    const { numericAnswer } = question;
    const topic = getRequired(topics, question.topic);
    const input = questionInputSchema.parse({
      ...question,
      text: replaceFigureUrls(question.text, figureUrls),
      options: question.options?.map((option) => replaceFigureUrls(option, figureUrls)),
      numericRanges:
        numericAnswer === undefined ? [] : [{ min: numericAnswer, max: numericAnswer }],
      topicId: topic.id,
      status: content.draftQuestions.includes(question) ? 'draft' : 'published',
      isOpenForPractice: content.practiceQuestions.includes(question),
    });
    return { question, topic, input };
  });
  const ids = await insertQuestions(
    app,
    entries.map(({ input }) => input),
  );
  return new Map(
    entries.map(({ question, topic, input }) => [
      question,
      { ...input, id: getRequired(ids, input), topic },
    ]),
  );
}

async function createTopics(app: INestApplicationContext): Promise<Map<SampleTopic, Topic>> {
  const topics = new Map<SampleTopic, Topic>();
  for (const subject of subjectSchema.options) {
    for (const topic of SYLLABUS[subject]) {
      const input = {
        exams: EXAMS_BY_SUBJECT[subject],
        subject,
        chapter: topic.chapter,
        name: topic.name,
      };
      topics.set(topic, await app.get(TopicsService).createTopic(input));
    }
  }
  return topics;
}

async function insertQuestions(
  app: INestApplicationContext,
  inputs: QuestionInput[],
): Promise<Map<QuestionInput, string>> {
  const bulkService = app.get(QuestionBulkService);
  const typesetQuestions = await bulkService.typesetQuestions(inputs);
  const rows = inputs.map((input, index) => {
    const typeset = typesetQuestions[index];
    if (!typeset || typeset.errors.length > 0) {
      throw new Error(`Cannot typeset "${input.text}": ${JSON.stringify(typeset?.errors)}`);
    }
    return { input, documents: typeset.documents };
  });

  const results = await app
    .get(Database)
    .transaction((transaction) => bulkService.insertQuestions(transaction, rows));
  return new Map(
    inputs.map((input, index) => {
      const result = results[index];
      if (!result || result.isDuplicate) {
        throw new Error(`Sample question "${input.text}" duplicates another`);
      }
      return [input, result.id];
    }),
  );
}
