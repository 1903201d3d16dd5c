import type { TargetLanguage } from "@/lib/api/schema.gen";
import { normalizeSearchText } from "@/lib/words/normalize-text";
import { getNotation, isFunctionWord } from "@/lib/words/term-notation";

// Each value lists forms or stems, separated by spaces and without accents.
import irregularForms from "./irregular-forms.json";

const MIN_REGULAR_BASE_LENGTH = 3;

const SPANISH_VERB_ENDINGS = [
  "o|[ae](s|n|mos|is)?|imos|is",
  "(ab|i|[aei]ri)a(s|n|mos|is)?",
  "i|[iy]o|[ai]ste(is)?|(a|[iy]?e)ron",
  "[aei]r(e|a|as|an|emos|eis)",
  "(a|[iy]?e)(ra|se)(s|n|mos|is)?",
  "[aei][rd]|(a|[iy]e)ndo|[ai]d[oa]s?",
];
const SPANISH_ENDING_PATTERN = new RegExp(`^(${SPANISH_VERB_ENDINGS.join("|")})(me|te|se|nos)?(l[aeo]s?)?$`);

/** The changes of a stem's last vowel: "pienso", "pido", "duermo", "durmió", "juego". */
const SPANISH_VOWEL_CHANGES = [
  [/e(?=[^aeio]*$)/, "ie"],
  [/e(?=[^aeio]*$)/, "i"],
  [/o(?=[^aeio]*$)/, "ue"],
  [/o(?=[^aeio]*$)/, "u"],
  [/^jug/, "jueg"],
] as const;

/** The changes of a stem's end: "busqué", "llegué", "crucé", "cojo", "sigo", "conozco", "venzo", "huyo". */
const SPANISH_SPELLING_CHANGES = [
  [/c$/, "qu"],
  [/g$/, "gu"],
  [/z$/, "c"],
  [/g$/, "j"],
  [/gu$/, "g"],
  [/c$/, "zc"],
  [/c$/, "z"],
  [/u$/, "uy"],
] as const;

/**
 * Whether `form` can be a plural, a feminine or a conjugated form of `base`. The rules also accept forms that do not
 * exist, so they serve to find a word in its own example, and not to check or generate one.
 */
export function isInflectedForm(form: string, base: string, lang: TargetLanguage): boolean {
  const [plainForm, plainBase] = [normalizeSearchText(form), normalizeSearchText(base)];
  const lemma = lang === "es" ? plainBase.replace(/([aei]r)se$/, "$1") : plainBase;
  if (listEntries(irregularForms[lang], lemma).includes(plainForm)) return true;

  const hasFunctionWord = [form, base].some((word) => isFunctionWord(word, getNotation(lang)));
  if (hasFunctionWord || lemma.length < MIN_REGULAR_BASE_LENGTH) return false;
  return lang === "en"
    ? listEnglishForms(lemma).includes(plainForm)
    : listSpanishNominalForms(lemma).includes(plainForm) || isSpanishVerbForm(plainForm, lemma);
}

function listEnglishForms(base: string): string[] {
  const stems = [base, base.replace(/e$/, ""), base.replace(/y$/, "i"), base.replace(/ie$/, "y"), base + base.at(-1)];
  return [
    `${base}s`,
    base.replace(/fe?$/, "ves"),
    ...stems.flatMap((stem) => [`${stem}es`, `${stem}ed`, `${stem}ing`]),
  ].filter((form) => form !== base);
}

function listSpanishNominalForms(base: string): string[] {
  const plural = /[aeiou]$/.test(base) ? `${base}s` : `${base.replace(/z$/, "c")}es`;
  if (!/(o|or|es|[ao]n|ol)$/.test(base)) return [plural];
  const feminine = `${base.replace(/o$/, "")}a`;
  return [plural, feminine, `${feminine}s`];
}

function isSpanishVerbForm(form: string, infinitive: string): boolean {
  if (!/..[aei]r$/.test(infinitive)) return false;
  const applyChanges = (stem: string, changes: readonly (readonly [RegExp, string])[]) => [
    stem,
    ...changes.map(([pattern, replacement]) => stem.replace(pattern, replacement)),
  ];
  const stems = applyChanges(infinitive.slice(0, -2), SPANISH_VOWEL_CHANGES)
    .flatMap((stem) => applyChanges(stem, SPANISH_SPELLING_CHANGES))
    .concat(listEntries(irregularForms.esStems, infinitive));
  return stems.some((stem) => form.startsWith(stem) && SPANISH_ENDING_PATTERN.test(form.slice(stem.length)));
}

function listEntries(table: Record<string, string>, key: string): string[] {
  return Object.hasOwn(table, key) ? (table[key]?.split(" ") ?? []) : [];
}
