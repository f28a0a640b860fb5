import type { INestApplicationContext } from '@nestjs/common';

import { NcertEditorService } from '../../src/ncert/ncert-editor.service.js';
import { NCERT_CHAPTERS } from './content/ncert-solutions.js';
import { replaceFigureUrls, uploadFigures } from './upload-figures.js';

export async function loadNcertSolutions(app: INestApplicationContext): Promise<void> {
  for (const { entries, ...chapter } of NCERT_CHAPTERS) {
    for (const [exercise, questionNo, question, solution] of entries) {
      const source = `${question}\n\n**Solution**\n${solution}`;
      const body = replaceFigureUrls(source, await uploadFigures(app, [source]));
      await app.get(NcertEditorService).createSolution({ ...chapter, exercise, questionNo, body });
    }
  }
}
