import { Injectable } from '@nestjs/common';

import type { FieldError } from '../common/errors/problem.schemas.js';
import type { Priority } from '../rich-text/formula-typesetter.js';
import type { RichDocument, TypesetResult } from '../rich-text/rich-text.schemas.js';
import { RichTextService } from '../rich-text/rich-text.service.js';
import type { QuestionDocuments, QuestionInput } from './questions.schemas.js';

export interface TypesetQuestion {
  documents: QuestionDocuments;
  errors: FieldError[];
}

@Injectable()
export class QuestionTypesetter {
  constructor(private readonly richTextService: RichTextService) {}

  /** Returns a result per input, in order. Call it outside a transaction. */
  async typesetQuestions(inputs: QuestionInput[], priority: Priority): Promise<TypesetQuestion[]> {
    const sourceMaps = inputs.map(getSourcesByField);
    const sources = sourceMaps.flatMap((sourcesByField) => [...sourcesByField.values()]);
    const results = await this.richTextService.typesetMany(sources, { priority });
    return sourceMaps.map((sourcesByField) =>
      assembleQuestion([...sourcesByField.keys()], results.splice(0, sourcesByField.size)),
    );
  }
}

function getSourcesByField(input: QuestionInput): Map<string, string> {
  const sourcesByField = new Map([['text', input.text]]);
  if (input.imageUrl !== null) {
    sourcesByField.set('imageUrl', `![](${input.imageUrl})`);
  }
  input.options.forEach((option, index) => sourcesByField.set(`options.${index}`, option));
  return sourcesByField.set('explanation', input.explanation);
}

/** `results` has one item per name in `fields`. */
function assembleQuestion(fields: string[], results: TypesetResult[]): TypesetQuestion {
  const getDocument = (field: string): RichDocument =>
    results[fields.indexOf(field)]?.document ?? { blocks: [] };
  return {
    documents: {
      textDocument: { blocks: [...getDocument('text').blocks, ...getDocument('imageUrl').blocks] },
      optionDocuments: fields.filter((field) => field.startsWith('options.')).map(getDocument),
      explanationDocument: getDocument('explanation'),
    },
    errors: fields.flatMap((field, index) =>
      (results[index]?.errors ?? []).map((message) => ({
        field,
        code: 'invalidRichText',
        message,
      })),
    ),
  };
}
