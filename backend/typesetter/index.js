// LaTeX to an SVG element tree. Runs in QuickJS, inside kasauti/rich_text/worker.py.
import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { MathJaxNewcmFont } from '@mathjax/mathjax-newcm-font/js/svg.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import './fontRanges.js';
import { linearizeMathml } from './linearizeMathml.js';

export { default as fallbackFontBase64 } from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';

// These change the parser for every later formula.
const STATEFUL_COMMAND = /\\(DeclareMathOperator|newcolumntype)(?![a-zA-Z])/;
const EQUATION_ENVIRONMENT = /^\s*\\begin\{(align|alignat|eqnarray|equation|gather|split)\*?\}/;
const MACROS = {
  AA: '\\text{Å}',
  bm: ['\\boldsymbol{#1}', 1],
  color: ['', 1],
  label: ['', 1],
  tag: ['\\qquad\\text{(#1)}', 1],
  textcolor: ['{#2}', 2],
};

mathjax.asyncLoad = () => {};
mathjax.asyncIsSynchronous = true;
MathJaxNewcmFont.addExtension(MathJaxMhchemFontExtension);

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

class HostMeasuredSvg extends SVG {
  /** Text that the math font lacks, such as Devanagari, is shaped and measured by the host. */
  measureTextNode(node) {
    return globalThis.call_python('measure_text', adaptor.textContent(node));
  }
}

const input = new TeX({
  packages: ['base', 'ams', 'boldsymbol', 'cancel', 'configmacros', 'gensymb', 'mhchem', 'textmacros'],
  macros: MACROS,
  maxMacros: 1000,
  formatError: (_jax, error) => {
    throw error;
  },
});
const output = new HostMeasuredSvg({
  fontData: MathJaxNewcmFont,
  fontCache: 'none',
  linebreaks: { inline: true },
});
const mathDocument = mathjax.document('', { InputJax: input, OutputJax: output });

let linearText = '';
output.preFilters.add(({ math }) => {
  linearText = linearizeMathml(math.root);
});

function serializeElement(element) {
  if (element.kind === '#text') return { tag: '#text', attributes: { value: element.value }, children: [] };
  return {
    tag: element.kind,
    attributes: element.attributes,
    children: element.children.map(serializeElement),
  };
}

function convertTex(tex, display) {
  input.reset();
  return mathDocument.convert(tex, { display }).children;
}

/** Returns `{ elements, text }`, with one `svg` element per unbreakable part, or `{ error }`. */
export function typesetFormula(tex, isDisplay) {
  const statefulCommand = STATEFUL_COMMAND.exec(tex);
  if (statefulCommand) return { error: `${statefulCommand[0]} is not supported` };
  try {
    // Inline mode yields line-break points, so a display formula of one line uses it too.
    const inlineTex = isDisplay ? `\\displaystyle ${tex}` : tex;
    let elements = EQUATION_ENVIRONMENT.test(tex) ? null : convertTex(inlineTex, false);
    if (!elements || elements.some((element) => element.attributes.newline)) elements = convertTex(tex, true);
    return { elements: elements.map(serializeElement), text: linearText };
  } catch (error) {
    return { error: String(error.message) };
  }
}
