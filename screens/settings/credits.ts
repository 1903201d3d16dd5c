/** The public data, programs and assets in the app and its server. `key` names the translated description. */
export const creditGroups = [
  {
    key: "dictionaries",
    credits: [
      {
        key: "apertium",
        name: "Apertium",
        authors:
          "Universitat d’Alacant (Transducens group), Generalitat de Catalunya, Universitat Pompeu Fabra (IULA), Universitat Politècnica de Catalunya, Jimmy O’Regan, Paul “greenbreen” Breen, Prompsit Language Engineering, Eleka Ingeniaritza Linguistikoa et al.",
        license: "GNU GPL 2",
        url: "https://github.com/apertium",
      },
      {
        key: "freedict",
        name: "FreeDict",
        authors:
          "FreeDict contributors, WikDict (Karl Bartel, from Wiktionary), Arabeyes, Tadeusz Piotrowski, Zygmunt Saloni et al.",
        license: "GNU GPL 2+, GPL 3, FDL 1.2+, CC BY-SA 3.0",
        url: "https://freedict.org",
      },
      {
        key: "cedict",
        name: "CC-CEDICT",
        authors: "MDBG, Paul Andrew Denisowski et al.; Sun Junyi (Jieba)",
        license: "CC BY-SA 4.0, MIT",
        url: "https://cc-cedict.org",
      },
      {
        key: "wordnet",
        name: "WordNet 3.0",
        authors: "2006 Princeton University",
        license: "WordNet 3.0",
        url: "https://wordnet.princeton.edu",
      },
      {
        key: "scowl",
        name: "SCOWL",
        authors: "2000–2011 Kevin Atkinson; Alan Beale et al.",
        license: "SCOWL",
        url: "http://wordlist.sourceforge.net",
      },
    ],
  },
  {
    key: "punctuation",
    credits: [
      {
        key: "tatoeba",
        name: "Tatoeba",
        authors: "Tatoeba contributors; Tatoeba Challenge (Helsinki-NLP)",
        license: "CC BY 2.0 FR",
        url: "https://tatoeba.org",
      },
      {
        key: "personaChat",
        name: "Synthetic-Persona-Chat",
        authors: "Jandaghi et al., Google",
        license: "CC BY 4.0",
        url: "https://github.com/google-research-datasets/Synthetic-Persona-Chat",
      },
      {
        key: "topicalChat",
        name: "Topical-Chat",
        authors: "Gopalakrishnan et al., Amazon",
        license: "CDLA-Sharing 1.0",
        url: "https://github.com/alexa/Topical-Chat",
      },
      {
        key: "selfDialogue",
        name: "Self-dialogue Corpus",
        authors: "Fainberg et al.",
        license: "BSD 3-Clause",
        url: "https://github.com/jfainberg/self_dialogue_corpus",
      },
      {
        key: "multiwoz",
        name: "MultiWOZ 2.2",
        authors: "Budzianowski et al.; Zang et al.",
        license: "MIT",
        url: "https://github.com/budzianowski/multiwoz",
      },
      {
        key: "cowsl2h",
        name: "COWS-L2H",
        authors: "University of California, Davis",
        license: "Apache 2.0",
        url: "https://github.com/ucdaviscl/cowsl2h",
      },
    ],
  },
  {
    key: "audio",
    credits: [
      {
        key: "vosk",
        name: "Vosk",
        authors: "Alpha Cephei Inc.",
        license: "Apache 2.0",
        url: "https://alphacephei.com/vosk",
      },
      {
        key: "espeak",
        name: "eSpeak NG",
        authors: "Jonathan Duddington, Reece H. Dunn et al.",
        license: "GNU GPL 3+",
        url: "https://github.com/espeak-ng/espeak-ng",
      },
      {
        key: "fluid",
        name: "FluidR3",
        authors: "Frank Wen, Toby Smithe",
        license: "MIT",
        url: "https://packages.debian.org/stable/fluid-soundfont-gm",
      },
    ],
  },
  {
    key: "design",
    credits: [
      {
        key: "inter",
        name: "Inter",
        authors: "The Inter Project Authors",
        license: "SIL OFL 1.1",
        url: "https://github.com/rsms/inter",
      },
      { key: "ionicons", name: "Ionicons", authors: "Ionic", license: "MIT", url: "https://ionic.io/ionicons" },
      {
        key: "fluentEmoji",
        name: "Fluent Emoji",
        authors: "Microsoft Corporation",
        license: "MIT",
        url: "https://github.com/microsoft/fluentui-emoji",
      },
    ],
  },
] as const;

export type Credit = (typeof creditGroups)[number]["credits"][number];
