import { trimEnd } from "es-toolkit";
import { Parser } from "htmlparser2";

import { cleanText } from "@/lib/words/word-schemas";

// Only known tags count as HTML, so that a placeholder such as "<algo>" stays.
const HTML =
  /<\/?(a|b|i|u|p|br|hr|em|li|ol|ul|div|img|sub|sup|font|span|style|table|strong|h\d)(\s[^<>]*)?\/?>|&#?\w+;/i;
const BLOCK_TAG = /^(p|br|hr|li|td|div|h\d)$/;
const HIDDEN_TAG = /^(style|script)$/;
const ANKI_MEDIA = /\[(sound|anki):[^[\]]*\]/g;
const ANKI_CLOZE = /\{\{c\d+::([^{}]*?)(::[^{}]*)?\}\}/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;

/** Returns the text of a field on one line, without HTML, Anki and Markdown markup or a trailing delimiter. */
export function stripMarkup(field: string): string {
  const text = HTML.test(field) ? extractHtmlText(field) : field;
  const plainText = text.replace(ANKI_MEDIA, "").replace(ANKI_CLOZE, "$1").replace(MARKDOWN_BOLD, "$1");
  return trimEnd(cleanText(plainText), [",", ";", " "]);
}

function extractHtmlText(html: string): string {
  let text = "";
  let isHidden = false;
  const parser = new Parser({
    onopentagname(name) {
      isHidden = HIDDEN_TAG.test(name);
      if (BLOCK_TAG.test(name)) text += " ";
    },
    onclosetag(name) {
      isHidden = false;
      if (BLOCK_TAG.test(name)) text += " ";
    },
    ontext(content) {
      if (!isHidden) text += content;
    },
  });
  parser.end(html);
  return text;
}
