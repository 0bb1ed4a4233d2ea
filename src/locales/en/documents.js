const REFUNDS =
  '$t(legal:rules.leaving.text)\n$t(legal:rules.deadline.text)\n$t(legal:rules.changes.text)';

// Each clause is a heading and its text.
export const documents = {
  clauses: {
    Terms: [
      [
        '1. About these terms',
        'Genchi is run by {{company.name}} ("we"). By signing up you agree to these terms and to the rules shown in the app.',
      ],
      [
        '2. The service',
        'Genchi helps people going to the same event meet there in groups of {{min}} to {{max}}. It is not a dating service. We do not organise events, and we do not buy, sell or transfer tickets.',
      ],
      [
        '3. Your account',
        'You must be {{age}} or older and give your true birth date. Your account is for you alone, so keep your mailbox and sign-in codes to yourself.',
      ],
      [
        '4. The fee',
        'Each group you join or start costs ¥{{fee}}, tax included. $t(legal:rules.fee.text) If the hold has lapsed by then, your saved card is charged. If the charge fails and you do not pay with another card in the time shown, you lose your seat.',
      ],
      ['5. Cancelling and refunds', REFUNDS],
      [
        '6. What is prohibited',
        'Seeking dates or sexual encounters; religious, multi-level-marketing or other recruitment or sales; trading tickets; harassment; failing to turn up without notice; impersonation; sharing personal details or photos of others without consent; and anything unlawful.',
      ],
      [
        '7. Warnings, suspension and bans',
        'We may warn, suspend or ban an account that breaks these terms, and remove what it wrote. A suspended or banned member is taken out of future groups and refunded for them.',
      ],
      [
        '8. Deleting your account',
        'You can delete your account at any time from Profile. You leave your future groups under the usual refund rules. Deleting an account does not lift a ban.',
      ],
      [
        '9. Responsibility',
        'Members meet at their own discretion. We cannot promise that a group will form or that its members will come. Nothing here limits a liability of ours that the law does not allow us to limit.',
      ],
      [
        '10. Changes and governing law',
        'We announce changes to these terms before they take effect. Japanese law governs them.\nQuestions: {{company.email}}',
      ],
    ],
    Privacy: [
      [
        'Who is responsible',
        '{{company.name}}\n{{company.address}}\nRepresentative: {{company.representative}}',
      ],
      [
        'What we collect',
        "Your email address, birth date, profile and preferences; your groups, messages, blocks, reports and event requests; your payments and your card's brand and last four digits; and connection records such as your IP address. We never receive your full card number or your location, and we strip location data from your photo.",
      ],
      [
        'What we use it for',
        'To sign you in, check your age, run groups and chats, take and refund fees, suggest events, send notices, and prevent and investigate abuse.',
      ],
      [
        'What other members see',
        'Your nickname, avatar and favourite artists, which groups you are in, and the note on a group you start. Members of your group also see what you write there. They never see your email address, birth date, home area or card.',
      ],
      [
        'Who else handles it',
        'Our payment processor, and the companies that host our servers and deliver our email, handle it on our behalf. We give it to nobody else without your consent, unless the law requires it. Our staff read a chat only when it is reported, and every such reading is logged.',
      ],
      [
        'How long we keep it',
        'A chat is deleted {{chatDays}} days after its group ends. Messages copied into a report are kept until a year after the report is closed.',
      ],
      [
        'When you delete your account',
        'Your profile, photo and email address are erased. Your messages remain under "Deleted user", and payment records remain without your name. If your account was reported or sanctioned, we keep irreversible fingerprints of your email address and card to prevent repeat abuse.',
      ],
      [
        'Your rights',
        'To see, correct or stop the use of your data, or to complain, write to {{company.email}}.',
      ],
    ],
    CommerceNotice: [
      [
        'About this notice',
        "Given under Japan's Act on Specified Commercial Transactions (特定商取引法).",
      ],
      ['Seller', '{{company.name}}'],
      ['Representative', '{{company.representative}}'],
      ['Address', '{{company.address}}'],
      ['Phone', '{{company.phone}}'],
      ['Email', '{{company.email}}'],
      [
        'Price',
        '¥{{fee}} for each group joined, tax included. There is no monthly fee.',
      ],
      ['Other costs', 'You pay for your own ticket, travel and mobile data.'],
      ['How and when you pay', 'By credit card. $t(legal:rules.fee.text)'],
      [
        'When the service is provided',
        'The group and its chat are available as soon as you join.',
      ],
      ['Cancelling and refunds', REFUNDS],
    ],
  },
};
