import { NotFoundError } from '../common/errors/api-error.js';
import { getAcceptedOptions } from '../grading/grade-response.js';
import { listImageUrls } from '../rich-text/rich-document.js';
import type { RichDocument } from '../rich-text/rich-text.schemas.js';
import type { Paper, PaperQuestion, Solutions } from './papers.schemas.js';
import type { DefinedQuestion, TestDefinition } from './test-definition.js';
import type { QuestionDocuments } from './test-definitions.repository.js';

export type DocumentsById = ReadonlyMap<string, QuestionDocuments>;

/** The shared part of a response, and the documents whose glyphs it must carry. */
export interface SharedContent<Fields> {
  fields: Fields;
  documents: RichDocument[];
}

/** Holds nothing of the key or the explanations, not even their images or glyphs. */
export function buildPaper(
  definition: TestDefinition,
  documentsById: DocumentsById,
): SharedContent<Omit<Paper, 'glyphs'>> {
  const sections = definition.sections.map((section) => ({
    name: section.name,
    subject: section.subject,
    questionType: section.questionType,
    marksCorrect: section.marksCorrect,
    marksWrong: section.marksWrong,
    hasPartialMarking: section.hasPartialMarking,
    maxAnsweredCount: section.maxAnsweredCount,
    phaseIndex: section.phaseIndex ?? 0,
    questions: section.questions.map((question) => toPaperQuestion(question, documentsById)),
  }));
  const documents = sections
    .flatMap(({ questions }) => questions)
    .flatMap(({ text, options }) => [text, ...options]);
  const { id: testId, title, exam, durationMin } = definition.test;
  const { maxScore, phases } = definition;
  const imageUrls = [...new Set(documents.flatMap(listImageUrls))];
  return {
    fields: { testId, title, exam, durationMin, maxScore, phases, sections, imageUrls },
    documents,
  };
}

export function buildSolutions(
  definition: TestDefinition,
  documentsById: DocumentsById,
): SharedContent<Omit<Solutions, 'glyphs' | 'responses' | 'cohort'>> {
  const questions = definition.sections.flatMap((section) =>
    section.questions.map((question) => ({
      ...toPaperQuestion(question, documentsById),
      sectionName: section.name,
      topicId: question.topicId,
      topicName: question.topicName,
      chapter: question.chapter,
      difficulty: question.difficulty,
      marksCorrect: section.marksCorrect,
      correctOptions: [...getAcceptedOptions(question)],
      numericRanges: [...question.numericRanges],
      explanation: getDocuments(question.id, documentsById).explanation,
    })),
  );
  return {
    fields: { testId: definition.test.id, title: definition.test.title, questions },
    documents: questions.flatMap(({ text, options, explanation }) => [
      text,
      ...options,
      explanation,
    ]),
  };
}

function toPaperQuestion(
  { id, number, type, subject }: DefinedQuestion,
  documentsById: DocumentsById,
): PaperQuestion {
  const { text, options } = getDocuments(id, documentsById);
  return { id, number, type, subject, text, options };
}

function getDocuments(questionId: string, documentsById: DocumentsById): QuestionDocuments {
  const documents = documentsById.get(questionId);
  if (!documents) {
    throw new NotFoundError('Question', questionId);
  }
  return documents;
}
