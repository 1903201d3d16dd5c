import { auth } from "./auth";
import { call } from "./call";
import { collections } from "./collections";
import { common } from "./common";
import { downloads } from "./downloads";
import { errors } from "./errors";
import { home } from "./home";
import { importWords } from "./import-words";
import { languages } from "./languages";
import { legal } from "./legal";
import { listen } from "./listen";
import { mistakes } from "./mistakes";
import { onboarding } from "./onboarding";
import { paywall } from "./paywall";
import { progress } from "./progress";
import { reminders } from "./reminders";
import { scenarios } from "./scenarios";
import { settings } from "./settings";
import { speaking } from "./speaking";
import { study } from "./study";
import { time } from "./time";
import { widget } from "./widget";
import { wordEditor } from "./word-editor";

export const es = {
  auth,
  call,
  collections,
  common,
  downloads,
  errors,
  home,
  importWords,
  languages,
  legal,
  listen,
  mistakes,
  onboarding,
  paywall,
  progress,
  reminders,
  scenarios,
  settings,
  speaking,
  study,
  time,
  widget,
  wordEditor,
};
