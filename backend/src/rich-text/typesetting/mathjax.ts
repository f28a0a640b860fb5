import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textcomp/TextcompConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/upgreek/UpgreekConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import '@mathjax/src/js/util/asyncLoad/esm.js';

import { getFormulaLabel, getTokenText } from './formula-label.js';

const PACKAGES = [
  'base',
  'ams',
  'mhchem',
  'boldsymbol',
  'cancel',
  'textmacros',
  'textcomp',
  'gensymb',
  'upgreek',
  'configmacros',
];

const MACROS = {
  // MathJax lays an equation number out against the width of a page.
  tag: ['\\qquad\\text{(#1)}', 1],
  label: ['', 1],
  bm: ['\\boldsymbol{#1}', 1],
  cosec: '\\operatorname{cosec}',
  AA: '\\text{Å}',
  rupee: '\\text{₹}',
};

const DEVANAGARI_PATTERN = /\p{sc=Devanagari}/u;

interface ConvertedTex {
  /** Holds an `svg` per breakable part and `mjx-break` elements between them. */
  container: LiteElement;
  label: string;
}

/** An explicit font family makes MathJax emit a `text` element in place of unshaped outlines. */
function markNativeText(node: MmlNode): void {
  if (node.isToken && DEVANAGARI_PATTERN.test(getTokenText(node))) {
    node.attributes.set('fontfamily', 'sans-serif');
    node.attributes.unset('mathvariant');
  }
}

/** A line that starts with one of these splits a number such as 6.6 × 10³, or `f : A`. */
function preventBreakBefore(node: MmlNode): void {
  if (node.isKind('mo') && ['×', ':'].includes(getTokenText(node))) {
    node.attributes.set('linebreak', 'nobreak');
  }
}

RegisterHTMLHandler(liteAdaptor());

let lastLabel = '';

const input = new TeX({
  packages: PACKAGES,
  macros: MACROS,
  formatError: (_jax: unknown, error: { message: string }): never => {
    throw new Error(error.message);
  },
});
input.postFilters.add(() => {
  const { root } = input.parseOptions;
  root.walkTree(markNativeText);
  root.walkTree(preventBreakBefore);
  lastLabel = getFormulaLabel(root);
});

const output = new SVG({ fontCache: 'none', linebreaks: { inline: true } });
output.addExtension(MathJaxMhchemFontExtension);

const mathDocument = mathjax.document('', { InputJax: input, OutputJax: output });

/** Converts one formula; rejects if `tex` is invalid. Calls must not overlap. */
export async function convertTex(tex: string): Promise<ConvertedTex> {
  const container: LiteElement = await mathDocument.convertPromise(tex, { display: false });
  return { container, label: lastLabel };
}
