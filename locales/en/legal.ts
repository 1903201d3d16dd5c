export const legal = {
  summaryTitle: "In short",
  terms: {
    title: "Terms of use",
    summary: [
      "A subscription renews until you cancel it in your app store.",
      "The words you add stay yours.",
      "Luna is software, and she can be wrong.",
    ],
    sections: [
      {
        heading: "Your account",
        body: "Dilo is for your own language learning. By creating an account, you accept these terms. Use an email address you can read and keep your password to yourself. If you’re too young to accept terms where you live, ask a parent or guardian first.",
      },
      {
        heading: "Free use",
        body: "Without a subscription you can study one built-in collection and a few words of your own, and make one short call. A subscription unlocks everything else.",
      },
      {
        heading: "Trials and subscriptions",
        body: "The App Store or Google Play charges the price shown before you confirm. A free trial becomes a paid plan, and a plan renews every month or year, unless you cancel at least 24 hours before it ends. A subscription unlocks one Dilo account.",
      },
      {
        heading: "Cancelling and refunds",
        body: "Cancel or ask for a refund in your app store. Deleting the app or your account doesn’t cancel a subscription. After cancelling, you keep full access until the end of the period you paid for. Then the free limits return, and your words and progress are kept.",
      },
      {
        heading: "Your words",
        body: "What you add, import or say remains yours. You allow us to store and process it only to run Dilo for you. Import only material that you have the right to use.",
      },
      {
        heading: "Luna and our content",
        body: "Luna is an automated tutor, not a person. Her lines and our built-in collections are model-written, and translations, corrections and speech recognition can be wrong. Calls are practice: nothing in them is medical, legal or other professional advice.",
      },
      {
        heading: "Fair use",
        body: "Don’t use Dilo to break the law, reach other people’s data or overload the service. We may limit or close an account that does.",
      },
      {
        heading: "Availability",
        body: "Calls, look-ups and syncing need a connection. We provide Dilo as it is: it may change or be unavailable at times. Nothing here limits your legal rights as a consumer.",
      },
    ],
  },
  privacy: {
    title: "Privacy policy",
    summary: [
      "We keep call transcripts, but never the audio of your voice.",
      "Dilo has no ads or trackers, and we don’t sell your data.",
      "You can delete your account in Settings at any time.",
    ],
    sections: [
      {
        heading: "Your account",
        body: "We store your email address, a one-way hash of your password, your languages, your level and your settings. We email you only to reset your password and to tell you that a free trial is about to end.",
      },
      {
        heading: "Your learning",
        body: "Your collections, words, reviews and daily totals are stored on your phone and on our server, so they follow you to another phone. We also store the pronunciation audio that we generate for you.",
      },
      {
        heading: "Calls",
        body: "Dilo uses the microphone only during a call. Your voice is sent to our server, turned into text and discarded. We store the transcript, corrections and words you used, with the time, length, situation and goals of the call. Luna also remembers your job, pet, hobby and usual order if you mention them; you can see and erase these in Settings. To write Luna’s replies, we may pass that text to a language model that we run ourselves.",
      },
      {
        heading: "Purchases",
        body: "Apple or Google takes the payment, so we never see your card. We verify the store’s receipt and keep its purchase ID, plan and dates.",
      },
      {
        heading: "Reminders and the widget",
        body: "Both are prepared on your phone. They show a word and its translation, which anyone who sees your Lock Screen can read.",
      },
      {
        heading: "Technical data",
        body: "Our server logs the type, time and result of each request, with your account’s ID. Logs hold no passwords or transcripts. To prevent abuse, we count sign-up, sign-in and password reset attempts by IP address and email for less than a day.",
      },
      {
        heading: "Who else handles it",
        body: "Only the providers that host our server and deliver our emails, and your app store for purchases.",
      },
      {
        heading: "Signing out and deleting",
        body: "Signing out leaves your words on the phone for when you return. Deleting your account removes your data from our server and from the phone you delete it on. On any other phone, uninstall Dilo to remove its copy.\n\nIf you subscribed, an anonymous purchase record remains: the store’s purchase ID, plan and dates, with no link to your account. It lets you restore the subscription later and keeps refunds in effect.",
      },
    ],
  },
};
