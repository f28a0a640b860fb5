import type { XmlAttributes, XmlHandler } from './xml-events.js';

const TAG_BY_ALIGNMENT: Record<string, string> = { superscript: 'sup', subscript: 'sub' };

/**
 * Joins the runs of one shared or inline string. A raised or lowered run gets its rich-text tag:
 * without it 10³ would read as 103.
 */
export class XlsxStringBuilder implements XmlHandler {
  private text = '';
  private runTag: string | undefined;
  private isPhonetic = false;

  openElement(name: string, attributes: XmlAttributes): void {
    if (name === 'vertAlign') {
      this.runTag = TAG_BY_ALIGNMENT[attributes.val ?? ''];
    } else if (name === 'rPh') {
      this.isPhonetic = true;
    }
  }

  closeElement(name: string, text: string): void {
    if (name === 't' && !this.isPhonetic) {
      const runText = decodeEscapes(text);
      this.text += this.runTag ? `<${this.runTag}>${runText}</${this.runTag}>` : runText;
    } else if (name === 'r') {
      this.runTag = undefined;
    } else if (name === 'rPh') {
      this.isPhonetic = false;
    }
  }

  /** Returns the string and starts the next one. */
  takeText(): string {
    const { text } = this;
    this.text = '';
    return text;
  }
}

/** XLSX writes a control character as `_x000D_`. */
function decodeEscapes(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/g, (_match, hex: string) =>
    String.fromCharCode(Number.parseInt(hex, 16)),
  );
}
