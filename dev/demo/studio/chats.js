const MINUTE_MS = 60_000;
const HOUR = 60;
const DAY = 24 * HOUR;

// Each message is its age in minutes, its author and its content.
const CHATS = [
  {
    contact: 'Marta Gil',
    messages: [
      [DAY + 95, 'customer', 'The new logo went down very well with the board!'],
      [DAY + 88, 'teammate', 'Great to hear! Next up is the catalogue cover.'],
      [58, 'customer', 'Can you send the cover options today?'],
      [57, 'customer', { voiceNoteSeconds: 42 }],
      [56, 'customer', { sample: 'pdf' }],
      [29, 'owner', 'Of course, sending them now.'],
      [28, 'owner', { sample: 'photo' }],
      [27, 'owner', { text: 'The second is my favourite.', status: 'delivered' }],
    ],
  },
  {
    contact: 'Pablo Olmo',
    unread: 2,
    messages: [
      [5 * HOUR, 'customer', 'Morning! Any news from the printer?'],
      [4 * HOUR + 45, 'teammate', 'The menu proofs arrive at noon. I will bring them over.'],
      [14, 'customer', 'They look lovely.'],
      [12, 'customer', 'Could the prices be a little larger?'],
    ],
  },
  {
    phone: '+34600000190',
    name: 'Sofía Marín',
    unread: 1,
    messages: [[95, 'customer', 'Hi! Clara recommended you. Do you design packaging for teas?']],
  },
  {
    contact: 'Andrés Peñalba',
    messages: [
      [
        7 * HOUR,
        'owner',
        { text: 'Hello! Is this a good moment to talk?', detailType: 'template' },
      ],
      [6 * HOUR + 20, 'customer', 'Yes! Come by on Thursday to see the bottles.'],
      [
        6 * HOUR + 19,
        'customer',
        {
          detailType: 'location',
          text: 'Bodegas Peñalba\nCamino de las Viñas 4, Aranda\nhttps://maps.google.com/?q=41.67,-3.69',
        },
      ],
      [6 * HOUR, 'owner', 'Perfect, see you there at eleven.'],
    ],
  },
  {
    contact: 'Emily Carter',
    messages: [
      [20 * HOUR, 'teammate', 'The brand guidelines are ready for your review.'],
      [19 * HOUR, 'customer', { voiceNoteSeconds: 7 }],
    ],
  },
  {
    contact: 'Elena Navarro',
    messages: [
      [3 * DAY + 130, 'customer', 'Does the renewal include online booking?'],
      [3 * DAY + 105, 'owner', 'It can. I will send you a quote with both options.'],
    ],
  },
  {
    contact: 'Carmen Ortega',
    messages: [
      [9 * DAY + 40, 'teammate', 'The summer catalogue is at the printer.'],
      [9 * DAY, 'customer', '¡Genial! Gracias por la rapidez.'],
    ],
  },
];

/** Builds the input of `seedConversations`. Elena's and Carmen's reply windows have closed. */
function buildChats({ contacts, members, now }) {
  const uidsByAuthor = { owner: members[0].uid, teammate: members[1].uid };
  return CHATS.map(({ contact, messages, ...conversation }) => ({
    phone: contacts.find(({ name }) => name === contact)?.phone,
    ...conversation,
    messages: messages.map(([ageMinutes, author, content]) => ({
      createdAt: new Date(now.getTime() - ageMinutes * MINUTE_MS),
      senderUid: uidsByAuthor[author],
      ...(typeof content === 'string' ? { text: content } : content),
    })),
  }));
}

module.exports = { buildChats };
