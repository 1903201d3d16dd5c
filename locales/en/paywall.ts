export const paywall = {
  title: "Unlock everything\nin Dilo",
  trialTitle: "Try everything\nfree for {{trialDays}} days",
  reasons: {
    wordLimit: "You’ve added your {{ownWordCount}} free words.",
    import: "Importing words needs a plan.",
    listen: "Listen mode needs a plan.",
    download: "Downloads need a plan.",
    widget: "The widget needs a plan.",
  },
  lockedWords_one: "{{count}} word needs a subscription",
  lockedWords_other: "{{count, number}} words need a subscription",
  lockedWordsMessage: "Your words and progress are saved.",
  benefits: {
    calls: { title: "Calls with Luna", details: "27 real-life missions, and free talk" },
    words: { title: "A lesson every day", details: "80+ themes, or words of your own" },
    extras: { title: "Learn on the go", details: "Listen mode, downloads and the widget" },
  },
  timeline: { day: "Day {{day}}", access: "Full access", reminder: "We remind you", charge: "Plan starts" },
  trialUsed: "You’ve already had your free trial, so your plan starts today.",
  plan: "Plan",
  plans: {
    month: { name: "Monthly", frequency: "a month" },
    year: { name: "Annual", frequency: "a year" },
  },
  saving: "Save {{percent}}%",
  freePlan:
    "Without a plan, you get one theme, {{ownWordCount}} words of your own and one {{trialCallMinutes}}-minute call.",
  startTrial: "Start free trial",
  subscribe: "Subscribe",
  chargeAfterTrial:
    "Then {{price}} {{frequency}} from {{date, datetime(day: numeric; month: long)}}. Renews automatically until you cancel.",
  chargeToday: "{{price}} {{frequency}}, starting today. Renews automatically until you cancel.",
  restore: "Restore purchases",
  offline: "Connect to the internet to subscribe.",
  unavailableTitle: "The store isn’t answering",
  unavailableMessage: "We can’t show the plans right now. Check your connection and try again.",
  outcomes: {
    subscribed: "Your subscription is active and everything is unlocked.",
    pending: "Your purchase is waiting for approval. Everything unlocks once the store confirms it.",
    cancelled: "Purchase cancelled. You haven’t been charged.",
    failed: "The purchase didn’t go through. Check your payment method and try again.",
    delayed: "Still waiting for the store. Everything unlocks as soon as it confirms your plan.",
    unconfirmed:
      "Your purchase is safe, but we couldn’t confirm it yet. Restore purchases, or we’ll finish next time you open Dilo.",
    nothingToRestore: "Nothing to restore. This store account has no active subscription.",
  },
  successTitle: "You’re all set!",
  trialStarted:
    "Your free trial runs until {{date, datetime(day: numeric; month: long)}}. We’ll email you before it ends.",
};
