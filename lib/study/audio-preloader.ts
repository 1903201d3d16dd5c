export { getTermUtterance } from "@/lib/audio/word-utterances";
