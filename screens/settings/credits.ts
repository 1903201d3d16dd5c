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
