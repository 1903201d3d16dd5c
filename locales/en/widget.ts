export const widget = {
  title: "Widget",
  appName: "Dilo",
  dueCount_one: "{{count}} due",
  dueCount_other: "{{count}} due",
  cappedDueCount: "{{maxCount}}+ due",
  nothingDue: { title: "Nothing due.", hint: "You’re all caught up" },
  locked: { title: "Your words here", hint: "Subscribe to unlock" },
  signedOut: { title: "Your words here", hint: "Sign in to start" },
  preview: "Widget preview: {{title}}, {{subtitle}}",
  collection: "Collection",
  allCollections: "All collections",
  instructionsTitle: "How to add it",
  placement: "Where to show the widget",
  lockScreen: "Lock Screen",
  homeScreen: "Home Screen",
  instructions: {
    iosLockScreen: {
      open: "Touch and hold your Lock Screen.",
      browse: "Tap Customize, then Add Widgets.",
      add: "Choose Dilo and tap the widget.",
    },
    iosHomeScreen: {
      open: "Touch and hold your Home Screen.",
      browse: "Tap Edit, then Add Widget.",
      add: "Choose Dilo and add the widget.",
    },
    androidHomeScreen: {
      open: "Touch and hold your Home screen.",
      browse: "Tap Widgets and find Dilo.",
      add: "Drag the widget to where you want it.",
    },
  },
};
