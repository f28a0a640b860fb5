import workerpool from 'workerpool';

import { typesetFormulas } from './typeset-formulas.js';

workerpool.worker({ typesetFormulas });
