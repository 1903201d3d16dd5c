import { compact, trimEnd } from "es-toolkit";
import { Parser } from "htmlparser2";

import { cleanText } from "@/lib/words/word-schemas";

import { unescapeFormulas } from "./export-format";

// Only known tags count as HTML, so that a placeholder such as "<algo>" stays.
const HTML =
  /<\/?(a|b|i|u|p|br|hr|em|li|ol|ul|div|img|sub|sup|font|span|small|style|table|strong|h\d)(\s[^<>]*)?\/?>|&#?\w+;/i;
const BLOCK_TAG = /^(p|br|hr|li|td|div|h\d)$/;
const HIDDEN_TAG = /^(style|script)$/;
const ANKI_MEDIA = /\[(sound|anki):[^[\]]*\]/g;
const ANKI_CLOZE = /\{\{c\d+::([^{}]*)\}\}/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
/** htmlparser2 takes quadratic time in the nesting depth. A longer field stays unparsed, so it is flagged as too long. */
const MAX_HTML_LENGTH = 10_000;

/** Returns the text of a field on one line, without HTML, Anki and Markdown markup or a trailing delimiter. */
export function stripMarkup(field: string): string {
  const text = unescapeFormulas(field)
    .replace(ANKI_MEDIA, "")
    .replace(ANKI_CLOZE, (_, answerAndHint: string) => answerAndHint.replace(/::.*/, ""))
    .replace(MARKDOWN_BOLD, "$1");
  const plainText = text.length <= MAX_HTML_LENGTH && HTML.test(text) ? extractHtmlText(text) : text;
  return trimEnd(cleanText(plainText), [",", ";", " "]);
}

/** Joins the lines of `html` with a semicolon, unless a line already ends in punctuation. */
function extractHtmlText(html: string): string {
  let text = "";
  let isHidden = false;
  const parser = new Parser({
    onopentagname(name) {
      isHidden = HIDDEN_TAG.test(name);
      if (BLOCK_TAG.test(name)) text += "\n";
    },
    onclosetag(name) {
      isHidden = false;
      if (BLOCK_TAG.test(name)) text += "\n";
    },
    ontext(content) {
      if (!isHidden) text += content.replaceAll("\n", " ");
    },
  });
  parser.end(html);
  return compact(text.split("\n").map(cleanText))
    .map((line) => (/[,;:.!?]$/.test(line) ? line : `${line};`))
    .join(" ");
}
