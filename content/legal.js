// The app shows these offline, and the server serves them as pages.
export const PRIVACY = {
  title: "Privacy",
  sections: [
    {
      heading: "In short",
      paragraphs: [
        "What you enter is kept on your device and copied to one server, so that you can get it back on another device. The app has no analytics and no adverts, and it does not track you.",
        "That server is operated by whoever runs this copy of the app. They are responsible for it, and are the people to ask about your data.",
      ],
    },
    {
      heading: "What the app keeps",
      paragraphs: [
        "Your questionnaire answers, reason for quitting, time zone and settings; your plan and how you prepare for its steps; your prices, logged uses, cravings and debriefs; your chat with the coach; and the state of your subscription.",
        "This says something about your health. It is stored on your device first, so the app works without a connection.",
      ],
    },
    {
      heading: "What reaches the server",
      paragraphs: [
        "Those records are copied to the server whenever it can be reached. Before you sign in, they are filed under a random id with no name or email address. When you sign in, they join your account.",
        "Records are not end-to-end encrypted, so the server's operator could read them. An entry that you delete or undo stays there, marked as deleted so that your other devices remove it too, until you delete your account.",
        "The server sees your network address and holds it in memory to limit repeated requests. Its own logs hold no sign-in tokens and nothing that you write in the app.",
      ],
    },
    {
      heading: "Signing in",
      paragraphs: [
        "If you sign in by email, the server keeps your address and sends the code through the operator's mail service. A server with no mail service prints the address and code for its operator instead.",
        "If you sign in with Apple or Google, the server keeps the id that they give it, and your email address if they confirm one. They learn that you signed in to this app, and receive none of your records.",
      ],
    },
    {
      heading: "The coach",
      paragraphs: [
        "Your messages and the replies are stored with your other records. Replies are automatic, and nobody is watching the chat.",
        "By default, the server works out a reply from your own figures. If the operator has connected a language model that they host, it is given your message, the recent chat, your plan's figures and your reason for quitting.",
      ],
    },
    {
      heading: "Alerts and payments",
      paragraphs: [
        "Alerts are scheduled on your device and pass through no push service. They can appear on your lock screen.",
        "This version takes no payments and never asks for card details.",
      ],
    },
    {
      heading: "Export and deletion",
      paragraphs: [
        "In Settings you can export all of your records as a file, with or without a subscription.",
        "Deleting your account there removes your records, sign-in details and sessions from the server at once, and clears the device that you do it on. Your other devices keep their own copies until you sign out on them. Any backups that the operator has made last until the operator removes them.",
      ],
    },
  ],
};

export const TERMS = {
  title: "Terms",
  sections: [
    {
      heading: "A habit tool",
      paragraphs: [
        "Nicotine Quit Planner helps adults who already use nicotine to plan and track cutting down. It is not a medical service, and gives no medical advice, diagnosis or treatment.",
        "The score, limits, quit date, savings and milestones are estimates from what you enter, and promise no result. A daily limit is not a safe amount.",
        "Speak to a doctor or pharmacist about symptoms, pregnancy, medicines, or changing how you use gum or lozenges. In an emergency, call your local emergency number.",
      ],
    },
    {
      heading: "The coach",
      paragraphs: [
        "The coach is software, and its replies can be wrong or incomplete. It may miss that a message is urgent, and it cannot send help.",
      ],
    },
    {
      heading: "Subscription",
      paragraphs: [
        "The score, staircase preview and quit date are free. The full plan, tracking and the coach need a subscription.",
        "In this version a subscription costs nothing: the prices are examples, and no money is taken. If it ends, logging is locked and your records are kept.",
      ],
    },
    {
      heading: "Your account",
      paragraphs: [
        "Your records are yours, and you can export or delete them at any time. Anyone who can read your email can sign in as you, so keep it secure.",
        "Use only your own account, and do not disrupt the server. It refuses requests that are too large or too frequent.",
      ],
    },
    {
      heading: "Availability",
      paragraphs: [
        "Whoever runs this copy of the app provides it as it is, and may change or stop the server. Records that have not yet synced exist only on your device. Nothing here takes away rights that the law gives you.",
      ],
    },
  ],
};
