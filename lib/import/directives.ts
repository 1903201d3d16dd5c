import { takeWhile } from "es-toolkit";

import { SEPARATOR_SYNTAXES, SEPARATORS, type Separator } from "./separators";
import type { SourceLine } from "./source-lines";

const ANKI_DIRECTIVE = /^#(separator|html|columns|tags|deck|notetype|[a-z ]+ column):(.*)$/i;
const EXCEL_DIRECTIVE = /^"?(sep)=(.)/i;
const METADATA_DIRECTIVES = ["guid column", "notetype column", "deck column", "tags column"];

interface Directives {
  lineCount: number;
  separator: Separator | undefined;
  /** The column names of Anki's "#columns:", joined by the separator. */
  headerText: string | undefined;
  metadataColumns: number[];
}

/** Reads the leading lines in which Anki ("#separator:tab") and Excel ("sep=;") describe a file. */
export function readDirectives(lines: SourceLine[]): Directives {
  const matches = takeWhile(lines, (line) => matchDirective(line) !== null).map(matchDirective);
  const values = new Map(matches.map((match) => [match?.[1]?.toLowerCase(), match?.[2]]));
  const separatorText = values.get("separator") ?? values.get("sep") ?? "";
  return {
    lineCount: matches.length,
    separator: SEPARATORS.find(
      (name) => name === separatorText.trim().toLowerCase() || SEPARATOR_SYNTAXES[name].delimiter === separatorText,
    ),
    headerText: values.get("columns"),
    metadataColumns: METADATA_DIRECTIVES.filter((name) => values.has(name)).map((name) => Number(values.get(name)) - 1),
  };
}

function matchDirective({ text }: SourceLine) {
  return ANKI_DIRECTIVE.exec(text) ?? EXCEL_DIRECTIVE.exec(text);
}
