export const onboarding = {
  progress: "Step {{stepNumber}} of {{stepCount}}",
  targetLang: {
    title: "What do you want to speak?",
    message: "I’m Luna, your tutor. Each day I teach you a few words, then you say them to me in a real situation.",
  },
  nativeLang: {
    title: "What’s your native language?",
    message: "I’ll translate your words into it. Where I can’t, cards show a short definition instead.",
    definitions: { en: "Cards show English definitions", es: "Cards show Spanish definitions" },
  },
  levelTitle: { en: "How’s your English today?", es: "How’s your Spanish today?" },
  levels: {
    A1: { name: "Just starting", description: "I know a few words" },
    A2: { name: "Getting by", description: "I can order food and ask the way" },
    B1: { name: "Conversational", description: "I can talk about my day and plans" },
    B2: { name: "Confident", description: "I can argue a point" },
    C1: { name: "Advanced", description: "I work or study in this language" },
    C2: { name: "Near native", description: "I want the rare words" },
  },
  reminder: {
    title: "Want a daily reminder?",
    message: "One a day at most, and only when words are due. You can change the time in Settings.",
    enable: "Remind me",
    skip: "Not now",
    notSet: "No reminder was set, because notifications are off. You can turn it on later in Settings.",
  },
  sample: {
    newWord: "New word",
    goal: "Order a drink",
    tutorLine: "Hi! What can I get you?",
    learnerLine: "A coffee with milk, please.",
    term: "milk",
  },
};
